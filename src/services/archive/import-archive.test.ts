import JSZip from "jszip"

import { listProjects, markProjectUpdated } from "@/database/repositories/project-repository"
import type { ImportPreview } from "@/domain/archive/import-preview"
import { CancellationError } from "@/services/files/progress-tracker"
import {
  corruptEntry,
  createExportedProject,
  createSecondDevice,
  DEFECT_PHOTO_PATH,
  editManifest,
  editZip,
  exportProjectBytes,
  importBytes,
  listZipPaths,
  loadZip,
} from "@test/archive-actions"
import type { TestContext } from "@test/create-test-context"
import { listLeftoverFiles, readDataState } from "@test/data-state"
import { createDefectFixture } from "@test/fixtures/defect-fixture"

async function readPreview(context: TestContext, bytes: Uint8Array) {
  const selectProjects = jest.fn((_: ImportPreview) => Promise.reject(new CancellationError()))
  await expect(importBytes(context, bytes, { selectProjects })).rejects.toThrow(CancellationError)
  return selectProjects.mock.lastCall?.[0]
}

describe("preview", () => {
  test("shows what the archive holds", async () => {
    const { bytes } = await createExportedProject()

    const preview = await readPreview(await createSecondDevice(), bytes)

    expect(preview?.projects).toMatchObject([{ name: "Haus Lindenweg", localCopy: null }])
    expect(preview?.projects[0]?.recordCounts).toContainEqual({
      collectionName: "invoices",
      count: 2,
    })
  })

  test("writes nothing", async () => {
    const { bytes } = await createExportedProject()
    const target = await createSecondDevice()

    await readPreview(target, bytes)

    expect(await target.database.runRead(listProjects)).toEqual([])
    expect(listLeftoverFiles(target.adapters)).toEqual([])
  })

  test.each([
    ["2027-03-16", "newer"],
    ["2027-03-15", "equal"],
    ["2027-03-14", "older"],
  ])("calls a local copy that was changed on %s %s", async (date, expectedAge) => {
    const { source, projectId, bytes } = await createExportedProject()
    source.adapters.clock.setCurrentDate(date)
    await source.runWrite((transaction) => markProjectUpdated(transaction, projectId))

    expect((await readPreview(source, bytes))?.projects[0]?.localCopy?.age).toBe(expectedAge)
  })
})

describe("a project that is already on the device", () => {
  test("keep_both adds a complete, numbered copy that refers only to its own rows", async () => {
    const { source, bytes } = await createExportedProject()

    await importBytes(source, bytes)

    const [, copy] = await source.database.runRead(listProjects)
    const copyBytes = await exportProjectBytes(source, copy?.id ?? "")
    expect(copy?.name).toBe("Haus Lindenweg (2)")
    expect(await listZipPaths(copyBytes)).toEqual(await listZipPaths(bytes))
    expect(await importBytes(await createSecondDevice(), copyBytes)).toEqual({
      projectCount: 1,
      skippedPaths: [],
    })
  })

  test("replace restores the archived state and deletes the old files", async () => {
    const { source, projectId, bytes } = await createExportedProject()
    const archivedState = readDataState(source.adapters)
    await createDefectFixture(source, projectId, { title: "Added later" })

    await importBytes(source, bytes, { conflictResolution: "replace" })

    expect(readDataState(source.adapters)).toEqual(archivedState)
    expect(listLeftoverFiles(source.adapters)).toEqual([])
  })

  test("replace asks about a damaged file first, and declining changes nothing", async () => {
    const { source, bytes } = await createExportedProject()
    const stateBefore = readDataState(source.adapters)
    const confirmSkippedFiles = jest.fn(() => Promise.reject(new CancellationError()))

    const result = importBytes(source, await corruptEntry(bytes, DEFECT_PHOTO_PATH), {
      conflictResolution: "replace",
      confirmSkippedFiles,
    })

    await expect(result).rejects.toThrow(CancellationError)
    expect(confirmSkippedFiles).toHaveBeenCalledWith({
      paths: [DEFECT_PHOTO_PATH],
      affectsReplacement: true,
    })
    expect(readDataState(source.adapters)).toEqual(stateBefore)
    expect(listLeftoverFiles(source.adapters)).toEqual([])
  })
})

describe("skipped files", () => {
  test.each<[string, (bytes: Uint8Array) => Promise<Uint8Array>]>([
    ["missing", (bytes) => editZip(bytes, (zip) => zip.remove(DEFECT_PHOTO_PATH))],
    ["damaged", (bytes) => corruptEntry(bytes, DEFECT_PHOTO_PATH)],
    ["exchanged", (bytes) => editZip(bytes, (zip) => zip.file(DEFECT_PHOTO_PATH, "other"))],
  ])("a photo that is %s is named, and all rows are imported", async (_, damageArchive) => {
    const { source, bytes } = await createExportedProject()
    const target = await createSecondDevice()

    const { skippedPaths } = await importBytes(target, await damageArchive(bytes))

    expect(skippedPaths).toEqual([DEFECT_PHOTO_PATH])
    expect(readDataState(target.adapters).rowsByTable).toEqual(
      readDataState(source.adapters).rowsByTable,
    )
  })
})

async function zipAgainOnMacOs(bytes: Uint8Array, directory = "Haus Süd") {
  const zip = new JSZip().file(`${directory}/.DS_Store`, "")
  for (const [path, file] of Object.entries((await loadZip(bytes)).files)) {
    zip.file(`${directory}/${path}`, await file.async("uint8array"))
    zip.file(`__MACOSX/${directory}/._${path}`, "metadata")
  }
  return zip.generateAsync({ type: "uint8array", compression: "DEFLATE", streamFiles: true })
}

function falsifyDerivedAmounts(bytes: Uint8Array) {
  return editManifest(bytes, ({ invoices, costItems }) => ({
    invoices: invoices.map((row) => ({
      ...row,
      grossCents: 1,
      paidCents: 2,
      openCents: 3,
      paidDate: null,
    })),
    costItems: costItems.map((row) => ({ ...row, grossCents: 4 })),
  }))
}

test.each<[string, (bytes: Uint8Array) => Promise<Uint8Array>]>([
  ["that was unpacked and zipped again on a computer", zipAgainOnMacOs],
  ["with two enclosing directories", (bytes) => zipAgainOnMacOs(bytes, "Downloads/Haus")],
  ["with wrong derived amounts", falsifyDerivedAmounts],
  ["without its thumbnails", (bytes) => editZip(bytes, (zip) => zip.remove("thumbnails"))],
])("an archive %s restores the original data", async (_, alterArchive) => {
  const { source, bytes } = await createExportedProject()
  const target = await createSecondDevice()

  await importBytes(target, await alterArchive(bytes))

  expect(readDataState(target.adapters)).toEqual(readDataState(source.adapters))
})

test("a cancellation during extraction leaves no row and no file", async () => {
  const { bytes } = await createExportedProject()
  const target = await createSecondDevice()
  const controller = new AbortController()
  target.adapters.fileStore.interceptor = (operation, uri) => {
    if (operation === "write" && uri.endsWith(".jpg")) controller.abort()
  }

  await expect(importBytes(target, bytes, { signal: controller.signal })).rejects.toThrow(
    CancellationError,
  )

  expect(await target.database.runRead(listProjects)).toEqual([])
  expect(listLeftoverFiles(target.adapters)).toEqual([])
})
