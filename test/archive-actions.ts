import { Buffer } from "node:buffer"

import JSZip from "jszip"

import type { ImportSelection } from "@/domain/archive/import-preview"
import type { ProjectManifest } from "@/formats/archive/manifest-schemas"
import { createBackup } from "@/services/archive/create-backup"
import { exportProject } from "@/services/archive/export-project"
import { importArchive, type ImportOptions } from "@/services/archive/import-archive"
import type { ExportResult } from "@/services/archive/zip-file"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createDeviceFactory } from "@test/device-factory"
import { createFakeAdapters } from "@test/fakes/create-fake-adapters"
import { createCompleteProjectFixture } from "@test/fixtures/complete-project-fixture"

/** The path of the complete project's defect photo in its archive. */
export const DEFECT_PHOTO_PATH = "defects/001-cracked-screed-1.jpg"

/** Opens an empty device whose ids differ from those of `createTestContext()`. */
export function createSecondDevice() {
  return createTestContext(createFakeAdapters({ uuidSeed: 2 }))
}

async function takeExportedBytes({ adapters: { fileStore } }: TestContext, { uri }: ExportResult) {
  const bytes = fileStore.getFileBytes(uri)
  await fileStore.deleteFile(uri)
  return bytes
}

/** Exports a project without its report, and leaves no file on the device. */
export async function exportProjectBytes(context: TestContext, projectId: string) {
  return takeExportedBytes(
    context,
    await exportProject(context, projectId, { includesReport: false }),
  )
}

export async function createBackupBytes(context: TestContext) {
  return takeExportedBytes(context, await createBackup(context))
}

async function createProjectTemplate() {
  const template = await createTestContext()
  const projectId = await createCompleteProjectFixture(template)
  const bytes = await exportProjectBytes(template, projectId)
  return { projectId, bytes, createDevice: await createDeviceFactory(template) }
}

let projectTemplate: ReturnType<typeof createProjectTemplate> | undefined

/** Returns a new device with the complete project, and its archive. Both are built once per file. */
export async function createExportedProject() {
  projectTemplate ??= createProjectTemplate()
  const { projectId, bytes, createDevice } = await projectTemplate
  return { source: await createDevice(), projectId, bytes }
}

type ImportBytesOptions = Partial<ImportOptions & Pick<ImportSelection, "conflictResolution">>

/** Imports every project of an archive, and accepts skipped files. */
export function importBytes(
  context: TestContext,
  bytes: Uint8Array,
  { conflictResolution = "keep_both", ...options }: ImportBytesOptions = {},
) {
  const uri = "content://downloads/archive"
  context.adapters.fileStore.setFileBytes(uri, bytes)
  const pickedDocument = { uri, fileName: "archive.zip", mimeType: null, sizeBytes: bytes.length }
  return importArchive(context, pickedDocument, {
    selectProjects: async ({ projects }) => ({
      projectIds: projects.map(({ id }) => id),
      conflictResolution,
    }),
    confirmSkippedFiles: async () => {},
    ...options,
  })
}

/** Reads with JSZip, which shares no code with the app, and verifies every CRC. */
export function loadZip(bytes: Uint8Array) {
  return JSZip.loadAsync(bytes, { checkCRC32: true })
}

export async function listZipPaths(bytes: Uint8Array) {
  return Object.keys((await loadZip(bytes)).files)
}

export async function readZipEntry(bytes: Uint8Array, path: string) {
  const file = (await JSZip.loadAsync(bytes)).file(path)
  if (file === null) throw new Error(`The zip has no entry "${path}"`)
  return file.async("nodebuffer")
}

export async function readManifest(bytes: Uint8Array): Promise<ProjectManifest> {
  return JSON.parse((await readZipEntry(bytes, "project.json")).toString()) as ProjectManifest
}

export async function editZip(bytes: Uint8Array, edit: (zip: JSZip) => unknown) {
  const zip = await JSZip.loadAsync(bytes)
  edit(zip)
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" })
}

/** Replaces top-level properties of project.json. */
export async function editManifest(
  bytes: Uint8Array,
  buildChanges: (manifest: ProjectManifest) => object,
) {
  const manifest = await readManifest(bytes)
  const json = JSON.stringify({ ...manifest, ...buildChanges(manifest) })
  return editZip(bytes, (zip) => zip.file("project.json", json))
}

/** Inverts one byte of a stored entry's content, and leaves its headers unchanged. */
export async function corruptEntry(bytes: Uint8Array, path: string) {
  const corruptedBytes = Buffer.from(bytes)
  const index = corruptedBytes.indexOf(await readZipEntry(bytes, path)) + 5
  corruptedBytes.writeUInt8(corruptedBytes.readUInt8(index) ^ 0xff, index)
  return corruptedBytes
}
