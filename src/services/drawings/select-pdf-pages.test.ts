import { selectPdfPages } from "@/services/drawings/select-pdf-pages"
import { createFakeAdapters, type FakeAdapters } from "@test/fakes/create-fake-adapters"

const PAGE_COUNT = 30

let adapters: FakeAdapters

beforeEach(() => {
  adapters = createFakeAdapters()
  adapters.pdfRasterizer.pageCount = PAGE_COUNT
})

/** Confirms the selection as soon as `previewCount` previews have arrived, and returns those. */
async function selectAfterPreviews(previewCount: number) {
  const previewUris: (string | null)[] = []
  let confirmPages: (pageNumbers: number[]) => void
  await selectPdfPages(adapters, PAGE_COUNT, {
    selectPages: () => new Promise((resolve) => (confirmPages = resolve)),
    onPagePreview: (previewUri) => {
      previewUris.push(previewUri)
      if (previewUris.length === previewCount) confirmPages([1])
    },
  })
  return previewUris
}

test("every page gets its own preview while the selection is open", async () => {
  expect(new Set(await selectAfterPreviews(PAGE_COUNT)).size).toBe(30)
})

test("confirming stops the previews after the running one", async () => {
  await selectAfterPreviews(2)

  expect(adapters.pdfRasterizer.rasterizedPageNumbers).toEqual([1, 2, 3])
})

test("no preview file outlives the selection", async () => {
  await selectAfterPreviews(2)

  expect(adapters.fileStore.listFilePaths(adapters.fileStore.cacheDirectoryUri)).toEqual([])
})
