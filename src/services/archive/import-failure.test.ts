import { Buffer } from "node:buffer"

import type { ProjectManifest } from "@/formats/archive/manifest-schemas"
import { CENTRAL_HEADER } from "@/formats/zip/zip-records"
import { classifyArchiveImportError, type ImportFailure } from "@/services/archive/import-failure"
import {
  corruptEntry,
  createExportedProject,
  editManifest,
  editZip,
  importBytes,
} from "@test/archive-actions"
import { listLeftoverFiles, readDataState } from "@test/data-state"

type Mutation = (bytes: Uint8Array) => Uint8Array | Promise<Uint8Array>
type CollectionName = Exclude<
  keyof ProjectManifest,
  "format" | "version" | "exportedAt" | "project"
>

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"

function changeRows(collectionName: CollectionName, changes: object): Mutation {
  return (bytes) =>
    editManifest(bytes, (manifest) => ({
      [collectionName]: manifest[collectionName].map((row) => ({ ...row, ...changes })),
    }))
}

function addEntry(path: string, content: string): Mutation {
  return (bytes) => editZip(bytes, (zip) => zip.file(path, content, { createFolders: false }))
}

/** Deflates the archive, then overwrites four bytes in the central header of project.json. */
function changeCentralHeader(fieldOffset: number, value: number): Mutation {
  return async (bytes) => {
    const zip = Buffer.from(await editZip(bytes, () => {}))
    zip.writeUInt32LE(
      value,
      zip.lastIndexOf("project.json") - CENTRAL_HEADER.lengthBytes + fieldOffset,
    )
    return zip
  }
}

const { offsets } = CENTRAL_HEADER

test.each<[string, ImportFailure, Mutation]>([
  ["a PDF", "not_zip", () => Buffer.from("%PDF-1.7 and more than thirty further bytes")],
  ["an empty file", "truncated", () => new Uint8Array(0)],
  ["a cut archive", "truncated", (bytes) => bytes.slice(0, -100)],
  ["a broken central directory", "damaged_directory", changeCentralHeader(0, 0)],
  ["an encrypted archive", "unsupported_entry", changeCentralHeader(offsets.flags, 1)],
  ["JSON that inflates past its size", "size_exceeded", changeCentralHeader(offsets.size, 10)],
  ["JSON over 100 MB", "json_too_large", changeCentralHeader(offsets.size, 100 * 1024 ** 2 + 1)],
  [
    "a zip without a manifest",
    "not_archive",
    (bytes) => editZip(bytes, (zip) => zip.remove("project.json")),
  ],
  ["another program's project.json", "not_archive", addEntry("project.json", '{"version":1}')],
  ["JSON with a wrong CRC", "damaged_json", (bytes) => corruptEntry(bytes, "project.json")],
  ["malformed JSON", "damaged_json", addEntry("project.json", '{"format":')],
  [
    "version 2",
    "newer_version",
    (bytes) => editManifest(bytes, () => ({ version: 2, project: 0 })),
  ],
  ["a parent path", "unsafe_path", addEntry("../outside.txt", "")],
  ["a parent path with backslashes", "unsafe_path", addEntry("a\\..\\..\\outside.txt", "")],
  ["an absolute path", "unsafe_path", addEntry("/outside.txt", "")],
  [
    "a row that names a parent path",
    "unsafe_path",
    changeRows("attachments", { fileUri: "../baufolio.db" }),
  ],
  ["a VAT rate of 120%", "invalid_rows", changeRows("invoices", { vatBp: 12_000 })],
  ["a date that does not exist", "invalid_rows", changeRows("costItems", { date: "2027-02-30" })],
  [
    "a deduction above the gross",
    "invalid_rows",
    changeRows("invoices", { deductionCents: 999_999 }),
  ],
  [
    "a phase that ends before it starts",
    "invalid_rows",
    changeRows("schedulePhases", { end: "2020-01-01" }),
  ],
  [
    "a defect number that is not yet assigned",
    "invalid_rows",
    changeRows("defects", { number: 2 }),
  ],
  [
    "a payment of an unknown invoice",
    "dangling_rows",
    changeRows("payments", { invoiceId: UNKNOWN_ID }),
  ],
  [
    "a photo of an unknown record",
    "dangling_rows",
    changeRows("attachments", { ownerId: UNKNOWN_ID }),
  ],
  [
    "a deadline change without a date",
    "invalid_rows",
    changeRows("defectEvents", { kind: "deadline", toValue: "soon" }),
  ],
  ["a repeated id", "dangling_rows", changeRows("defectEvents", { id: UNKNOWN_ID })],
])("%s is refused as %s, and the data is unchanged", async (_, expectedFailure, mutateArchive) => {
  const { source, bytes } = await createExportedProject()
  const stateBefore = readDataState(source.adapters)

  const outcome = await importBytes(source, await mutateArchive(bytes), {
    conflictResolution: "replace",
  }).catch(classifyArchiveImportError)

  expect(outcome).toBe(expectedFailure)
  expect(readDataState(source.adapters)).toEqual(stateBefore)
  expect(listLeftoverFiles(source.adapters)).toEqual([])
})

test.each([
  ["its local copy", -1],
  ["its extracted files", 100],
])("an archive is refused when the free storage cannot hold %s", async (_, spareBytes) => {
  const { source, bytes } = await createExportedProject()
  source.adapters.fileStore.setAvailableBytes(bytes.length + spareBytes)

  expect(await importBytes(source, bytes).catch(classifyArchiveImportError)).toBe(
    "insufficient_storage",
  )
})
