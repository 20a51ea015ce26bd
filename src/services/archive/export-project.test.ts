import { Buffer } from "node:buffer"

import { saveDraft } from "@/database/repositories/draft-repository"
import { projectManifestSchema } from "@/formats/archive/manifest-schemas"
import { exportProject } from "@/services/archive/export-project"
import { resolveStoredUri } from "@/services/files/file-locations"
import { CancellationError } from "@/services/files/progress-tracker"
import {
  createExportedProject,
  exportProjectBytes,
  listZipPaths,
  readManifest,
  readZipEntry,
} from "@test/archive-actions"
import { createTestContext } from "@test/create-test-context"
import { listLeftoverFiles } from "@test/data-state"
import { createDocumentFixture, createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

async function createProjectWithPhoto() {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  const photo = await createPhotoFixture(context, projectId)
  const { fileStore } = context.adapters
  return { context, projectId, fileStore, photoUri: resolveStoredUri(fileStore, photo.fileUri) }
}

describe("content", () => {
  test("holds the report, project.json and each file under a readable name", async () => {
    const { source, projectId } = await createExportedProject()

    const { uri } = await exportProject(source, projectId)

    expect(await listZipPaths(source.adapters.fileStore.getFileBytes(uri))).toEqual([
      "report.pdf",
      "project.json",
      "invoices/2027-03-01-r-1001-1.pdf",
      "costs/2027-03-01-building-permit-1.pdf",
      "defects/001-cracked-screed-1.jpg",
      "thumbnails/defects/001-cracked-screed-1.jpg",
      "documents/building-permit-1.pdf",
      "plans/ground-floor-1.jpg",
      "thumbnails/plans/ground-floor-1.jpg",
      "diary/2027-03-15-1.jpg",
      "thumbnails/diary/2027-03-15-1.jpg",
    ])
  })

  test("project.json has exactly the fields of its schema", async () => {
    const manifest = await readManifest((await createExportedProject()).bytes)

    expect(projectManifestSchema.parse(manifest)).toEqual(manifest)
  })

  test("project.json shows an invoice's derived amounts", async () => {
    const { invoices } = await readManifest((await createExportedProject()).bytes)

    expect(invoices[0]).toMatchObject({
      grossCents: 129_700,
      paidCents: 50_000,
      paidDate: "2027-03-10",
      openCents: 60_800,
    })
  })

  test("titles that differ only in case or punctuation get distinct ASCII names", async () => {
    const context = await createTestContext()
    const projectId = await createProjectFixture(context)
    for (const fileName of ["Tür/Süd.PDF", "../tür süd.pdf", "図面.docx", "README"]) {
      await createDocumentFixture(context, projectId, { fileName })
    }

    expect(await listZipPaths(await exportProjectBytes(context, projectId))).toEqual([
      "project.json",
      "documents/tuer-sued-1.pdf",
      "documents/tuer-sued-2.pdf",
      "documents/document-1.docx",
      "documents/readme-1",
    ])
  })

  test("a project name with reserved characters gives a valid file name and is unchanged inside", async () => {
    const context = await createTestContext()
    const projectId = await createProjectFixture(context, { name: 'Haus 3/4: "Süd"' })

    const { fileName, uri } = await exportProject(context, projectId)

    const manifest = await readManifest(context.adapters.fileStore.getFileBytes(uri))
    expect(fileName).toBe("Haus 3 4 Süd 2027-03-15-120000.zip")
    expect(manifest.project.name).toBe('Haus 3/4: "Süd"')
  })

  test("leaves out the photos of a draft", async () => {
    const context = await createTestContext()
    const projectId = await createProjectFixture(context)
    const identity = { key: "draft", formName: "defect", projectId, recordId: null } as const
    await context.runWrite((transaction) =>
      saveDraft(transaction, {
        ...identity,
        baseValues: {},
        editedValues: {},
        removedAttachmentIds: [],
      }),
    )
    await createPhotoFixture(context, projectId, { ownerType: "defect", draftKey: "draft" })

    expect((await readManifest(await exportProjectBytes(context, projectId))).attachments).toEqual(
      [],
    )
  })
})

describe("skipped files", () => {
  test("names a missing file and keeps its row", async () => {
    const { context, projectId, fileStore, photoUri } = await createProjectWithPhoto()
    await fileStore.deleteFile(photoUri)

    const { skippedPaths, uri } = await exportProject(context, projectId)

    expect(skippedPaths).toEqual(["documents/photo-1.jpg"])
    expect((await readManifest(fileStore.getFileBytes(uri))).attachments).toHaveLength(1)
  })

  test("names a file whose size has changed", async () => {
    const { context, projectId, fileStore, photoUri } = await createProjectWithPhoto()
    fileStore.setFileBytes(photoUri, Buffer.from("cut"))

    expect((await exportProject(context, projectId)).skippedPaths).toEqual([
      "documents/photo-1.jpg",
    ])
  })

  test("names a file that delivers fewer bytes than its size", async () => {
    const { context, projectId, fileStore, photoUri } = await createProjectWithPhoto()
    const handle = await fileStore.openReadHandle(photoUri)
    jest
      .spyOn(fileStore, "openReadHandle")
      .mockResolvedValueOnce({ ...handle, readBytes: async () => new Uint8Array(1) })

    const { skippedPaths } = await exportProject(context, projectId, { includesReport: false })

    expect(skippedPaths).toEqual(["documents/photo-1.jpg"])
  })

  test("a read error inside one file leaves the following files readable", async () => {
    const { context, projectId, fileStore, photoUri } = await createProjectWithPhoto()
    await createDocumentFixture(context, projectId)
    fileStore.interceptor = (operation, uri) => {
      const isPhotoOpen = fileStore.openHandleCount > 1
      if (operation === "read" && uri === photoUri && isPhotoOpen) throw new Error("EIO")
    }

    const { skippedPaths, uri } = await exportProject(context, projectId, { includesReport: false })

    const document = await readZipEntry(
      fileStore.getFileBytes(uri),
      "documents/building-permit-1.pdf",
    )
    expect(skippedPaths).toEqual(["documents/photo-1.jpg"])
    expect(String(document)).toBe("%PDF-1.7 permit")
  })
})

describe("progress and failure", () => {
  test("reports progress in bytes", async () => {
    const context = await createTestContext()
    const projectId = await createProjectFixture(context)
    await createDocumentFixture(context, projectId, { bytes: new Uint8Array(100) })
    await createDocumentFixture(context, projectId, { bytes: new Uint8Array(300) })
    context.adapters.fileStore.interceptor = () => context.adapters.clock.advanceTime(1000)
    const fractions: number[] = []

    await exportProject(context, projectId, {
      includesReport: false,
      onProgress: (fraction) => fractions.push(fraction),
    })

    expect(fractions).toEqual([0, 0.25, 1])
  })

  test("a cancellation leaves no file", async () => {
    const { context, projectId, fileStore, photoUri } = await createProjectWithPhoto()
    const controller = new AbortController()
    fileStore.interceptor = (_, uri) => {
      if (uri === photoUri) controller.abort()
    }

    const result = exportProject(context, projectId, { signal: controller.signal })

    await expect(result).rejects.toBeInstanceOf(CancellationError)
    expect(listLeftoverFiles(context.adapters)).toEqual([])
  })

  test("refuses to start when the files do not fit the free storage", async () => {
    const { context, projectId, fileStore } = await createProjectWithPhoto()
    fileStore.setAvailableBytes(1000)

    await expect(exportProject(context, projectId)).rejects.toMatchObject({
      reason: "insufficient_storage",
    })
  })

  test("a report that cannot be printed fails the export and leaves no file", async () => {
    const { context, projectId } = await createProjectWithPhoto()
    context.adapters.pdfRenderer.error = new Error("Print timeout")

    await expect(exportProject(context, projectId)).rejects.toMatchObject({
      reason: "report_failed",
    })
    expect(listLeftoverFiles(context.adapters)).toEqual([])
  })
})
