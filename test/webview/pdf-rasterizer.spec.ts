import { expect, test as baseTest } from "@playwright/test"

import { RasterizerPage } from "./rasterizer-page"

/** The expected coverages are those of Poppler's `pdftoppm` for the same files. */
const RENDERING_CASES = [
  ["vector.pdf", 0.105],
  ["standard-font.pdf", 0.171],
  ["scan-ccitt.pdf", 0.105],
  ["scan-jbig2.pdf", 0.105],
  ["scan-jpeg2000.pdf", 0.105],
] as const

/** Removes the APIs that WebKit gained after iOS 16.4, the oldest supported version. */
const REMOVE_RECENT_APIS_SCRIPT = `
  for (const [owner, names] of [
    [AbortSignal, ["any"]],
    [ArrayBuffer.prototype, ["detached", "transfer", "transferToFixedLength"]],
    [Blob.prototype, ["bytes"]],
    [Iterator.prototype, Object.getOwnPropertyNames(Iterator.prototype)],
    [Map, ["groupBy"]],
    [Map.prototype, ["getOrInsert", "getOrInsertComputed"]],
    [Math, ["f16round", "sumPrecise"]],
    [Object, ["groupBy"]],
    [Promise, ["try", "withResolvers"]],
    [ReadableStream.prototype, [Symbol.asyncIterator, "values"]],
    [Response.prototype, ["bytes"]],
    [Set.prototype, ["difference", "intersection", "isDisjointFrom", "isSubsetOf", "union"]],
    [Uint8Array, ["fromBase64", "fromHex"]],
    [Uint8Array.prototype, ["toBase64", "toHex"]],
    [URL, ["canParse", "parse"]],
    [WeakMap.prototype, ["getOrInsert", "getOrInsertComputed"]],
    [window, ["Float16Array", "ImageDecoder", "Iterator"]],
  ]) {
    for (const name of names) delete owner[name]
  }
`

const test = baseTest.extend<{ hasRecentApis: boolean; rasterizer: RasterizerPage }>({
  hasRecentApis: [true, { option: true }],
  rasterizer: async ({ page, hasRecentApis }, provideFixture) => {
    if (!hasRecentApis) await page.addInitScript(REMOVE_RECENT_APIS_SCRIPT)
    const rasterizer = new RasterizerPage(page)
    await rasterizer.loadPage()
    await provideFixture(rasterizer)
  },
})

for (const hasRecentApis of [true, false]) {
  test.describe(hasRecentApis ? "in a current WebView" : "without APIs newer than iOS 16.4", () => {
    test.use({ hasRecentApis })

    for (const [fixtureName, expectedCoverage] of RENDERING_CASES) {
      test(`draws the content of ${fixtureName}`, async ({ rasterizer }) => {
        await rasterizer.openDocument(fixtureName)

        expect(await rasterizer.measureInkCoverage()).toBeCloseTo(expectedCoverage, 2)
      })
    }
  })
}

test("counts the pages", async ({ rasterizer }) => {
  expect(await rasterizer.openDocument("vector.pdf")).toEqual({ type: "opened", pageCount: 3 })
})

test("scales the long edge of a rotated page", async ({ rasterizer }) => {
  await rasterizer.openDocument("vector.pdf")

  expect(await rasterizer.rasterizePage(2, 4096)).toMatchObject({
    page: { widthPixels: 2867, heightPixels: 4096 },
  })
})

test("requests no decoder, font or worker file", async ({ page, rasterizer }) => {
  const requestedUrls: string[] = []
  page.on("request", (request) => requestedUrls.push(request.url()))

  for (const fixtureName of ["scan-jpeg2000.pdf", "standard-font.pdf"]) {
    await rasterizer.openDocument(fixtureName)
    await rasterizer.rasterizePage(1)
  }

  expect(requestedUrls).toEqual([])
})

for (const [fixtureName, reason] of [
  ["encrypted.pdf", "encrypted"],
  ["truncated.pdf", "damaged"],
] as const) {
  test(`refuses ${fixtureName} as ${reason}`, async ({ rasterizer }) => {
    expect(await rasterizer.openDocument(fixtureName)).toEqual({ type: "failed", reason })
  })
}

test("refuses a page whose only image cannot be decoded", async ({ rasterizer }) => {
  await rasterizer.openDocument("scan-undecodable.pdf")

  expect(await rasterizer.rasterizePage(1)).toEqual({ type: "failed", reason: "blank" })
})

test("is unavailable after a reload has dropped the document", async ({ rasterizer }) => {
  expect(await rasterizer.rasterizePage(1)).toEqual({ type: "failed", reason: "unavailable" })
})
