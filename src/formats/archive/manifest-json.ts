import { strFromU8, strToU8 } from "fflate"
import { z } from "zod"

import {
  projectRecordsSchema,
  type ExportedRecords,
  type ProjectRecords,
} from "@/domain/archive/project-records"
import { findInvalidIdPath } from "@/domain/archive/record-references"
import { listAttachmentFileUris } from "@/domain/attachment-files"
import { calendarDateSchema } from "@/domain/entities/column-schemas"
import { deriveProjectAmounts } from "@/domain/finances/derive-project-amounts"
import { BYTES_PER_MEGABYTE } from "@/domain/limits"
import { ArchiveError } from "@/formats/archive/archive-error"
import { assertSafePath } from "@/formats/archive/archive-paths"
import {
  ARCHIVE_VERSION,
  BACKUP_FORMAT,
  backupManifestSchema,
  PROJECT_FORMAT,
  projectHeaderSchema,
  type BackupManifest,
  type ProjectManifest,
} from "@/formats/archive/manifest-schemas"

const MAX_MANIFEST_BYTES = 100 * BYTES_PER_MEGABYTE

/** The two fields that every version has. */
const versionHeaderSchema = z.object({ format: z.string(), version: z.int() })

export function assertManifestSize(sizeBytes: number): void {
  if (sizeBytes > MAX_MANIFEST_BYTES) {
    const message = `A manifest must have at most ${MAX_MANIFEST_BYTES} bytes, got ${sizeBytes}`
    throw new ArchiveError("json_too_large", message)
  }
}

function serializeProperty(value: unknown): string {
  if (!Array.isArray(value) || value.length === 0) return JSON.stringify(value)
  return `[\n    ${value.map((row) => JSON.stringify(row)).join(",\n    ")}\n  ]`
}

/** Writes one row per line, which is readable and much smaller than indenting every markup point. */
export function serializeManifest(manifest: ProjectManifest | BackupManifest): Uint8Array {
  const properties = Object.entries(manifest).map(
    ([name, value]) => `  "${name}": ${serializeProperty(value)}`,
  )
  const bytes = strToU8(`{\n${properties.join(",\n")}\n}\n`)
  assertManifestSize(bytes.length)
  return bytes
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes))
  } catch (error) {
    throw new ArchiveError("damaged_json", "The manifest is not valid JSON", error)
  }
}

function parseVersionedJson(bytes: Uint8Array, expectedFormat: string): unknown {
  const json = parseJson(bytes)
  const header = versionHeaderSchema.safeParse(json).data
  if (header?.format !== expectedFormat) {
    throw new ArchiveError("not_archive", `format must be "${expectedFormat}"`)
  }
  if (header.version > ARCHIVE_VERSION) {
    const message = `version must be at most ${ARCHIVE_VERSION}, got ${header.version}`
    throw new ArchiveError("newer_version", message)
  }
  return json
}

function validateJson<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json)
  if (result.success) return result.data
  const [issue] = result.error.issues
  throw new ArchiveError("invalid_rows", `${issue?.path.join(".")}: ${issue?.message}`)
}

export function parseBackupManifest(bytes: Uint8Array): BackupManifest {
  const manifest = validateJson(backupManifestSchema, parseVersionedJson(bytes, BACKUP_FORMAT))
  manifest.projectDirectories.forEach(assertSafePath)
  return manifest
}

function assertValidDefects(records: ProjectRecords): void {
  const { lastDefectNumber } = records.project
  if (records.defects.some((defect) => defect.number > lastDefectNumber)) {
    const message = `A defect's number exceeds lastDefectNumber ${lastDefectNumber}`
    throw new ArchiveError("invalid_rows", message)
  }
  const deadlines = records.defectEvents
    .filter(({ kind }) => kind === "deadline")
    .flatMap(({ fromValue, toValue }) => [fromValue, toValue])
  validateJson(z.array(calendarDateSchema.nullable()), deadlines)
}

function recomputeAmounts(records: ProjectRecords): ExportedRecords {
  const { invoices, costItems, violations } = deriveProjectAmounts(records)
  const [firstViolation] = violations
  if (firstViolation) {
    const { tableName, recordId, violation } = firstViolation
    throw new ArchiveError("invalid_rows", `${tableName} row ${recordId} violates ${violation}`)
  }
  return { ...records, invoices, costItems }
}

/** Validates fields, references, paths and amounts. Database constraints check the rest on insert. */
export function parseProjectManifest(bytes: Uint8Array): {
  exportedAt: string
  records: ExportedRecords
} {
  const json = parseVersionedJson(bytes, PROJECT_FORMAT)
  const { exportedAt } = validateJson(projectHeaderSchema, json)
  const records = validateJson(projectRecordsSchema, json)

  const invalidIdPath = findInvalidIdPath(records)
  if (invalidIdPath !== null) {
    throw new ArchiveError("dangling_rows", `${invalidIdPath} is repeated or refers to no row`)
  }
  assertValidDefects(records)
  records.attachments.flatMap(listAttachmentFileUris).forEach(assertSafePath)
  return { exportedAt, records: recomputeAmounts(records) }
}
