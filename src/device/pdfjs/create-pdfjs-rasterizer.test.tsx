import { render, screen, waitFor } from "@testing-library/react-native"

import { createPdfjsRasterizer } from "@/device/pdfjs/create-pdfjs-rasterizer"
import PdfjsView from "@/device/pdfjs/dom/pdfjs-view"
import type { PdfjsResponse } from "@/device/pdfjs/messages"
import { FakeFileStore } from "@test/fakes/fake-file-store"

jest.mock("@/device/pdfjs/dom/pdfjs-view", () => ({ __esModule: true, default: jest.fn() }))

const PLAN_URI = "file:///plan.pdf"

async function renderRasterizer(planBytes = Uint8Array.of(1, 2, 3)) {
  const fileStore = new FakeFileStore()
  fileStore.setFileBytes(PLAN_URI, planBytes)
  const rasterizer = createPdfjsRasterizer(fileStore)
  await render(<rasterizer.HostView />)
  return { fileStore, rasterizer }
}

function findPendingRequest() {
  return waitFor(() => {
    const props = jest.mocked(PdfjsView).mock.lastCall?.[0]
    if (!props?.request) throw new Error("PdfjsView has no request")
    return { ...props, request: props.request }
  })
}

async function sendResponse(response: PdfjsResponse): Promise<void> {
  const { request, onResponse } = await findPendingRequest()
  await onResponse(request.id, response)
}

afterEach(() => {
  jest.useRealTimers()
  jest.clearAllMocks()
})

test("returns the page count of an opened document", async () => {
  const { rasterizer } = await renderRasterizer()

  const result = rasterizer.openDocument(PLAN_URI)
  await sendResponse({ type: "opened", pageCount: 3 })

  expect(await result).toEqual({ pageCount: 3 })
})

test("splits a large document into chunks that decode separately", async () => {
  const { rasterizer } = await renderRasterizer(new Uint8Array(2_000_000))
  const result = rasterizer.openDocument(PLAN_URI)
  const { readDocumentChunk } = await findPendingRequest()

  const chunks = await Promise.all([0, 1, 2].map((chunkIndex) => readDocumentChunk(chunkIndex)))
  await sendResponse({ type: "opened", pageCount: 1 })
  await result

  expect(chunks.map((chunk) => atob(chunk).length)).toEqual([1_572_864, 427_136, 0])
})

test("writes a rasterized page to the cache directory", async () => {
  const { fileStore, rasterizer } = await renderRasterizer()
  const page = { jpegBase64: "AQID", widthPixels: 4096, heightPixels: 2896 }

  const result = rasterizer.rasterizePage(1, 4096)
  await sendResponse({ type: "rasterized", page })

  const uri = "file:///App%20Cache/PdfRasterizer/1.jpg"
  expect(await result).toEqual({ uri, widthPixels: 4096, heightPixels: 2896 })
  expect([...fileStore.getFileBytes(uri)]).toEqual([1, 2, 3])
})

test("rejects with the reason that the WebView reports", async () => {
  const { rasterizer } = await renderRasterizer()

  void sendResponse({ type: "failed", reason: "encrypted" })

  await expect(rasterizer.openDocument(PLAN_URI)).rejects.toMatchObject({ reason: "encrypted" })
})

test("rejects an empty file as damaged", async () => {
  const { rasterizer } = await renderRasterizer(new Uint8Array())

  await expect(rasterizer.openDocument(PLAN_URI)).rejects.toMatchObject({ reason: "damaged" })
})

test("rejects the pending call when the host view unmounts", async () => {
  const { rasterizer } = await renderRasterizer()
  const error = rasterizer.rasterizePage(1, 4096).catch((reason: unknown) => reason)

  await screen.unmount()

  expect(await error).toMatchObject({ reason: "unavailable" })
})

test("times out when the WebView never responds", async () => {
  jest.useFakeTimers()
  const rasterizer = createPdfjsRasterizer(new FakeFileStore())
  const error = rasterizer.rasterizePage(1, 4096).catch((reason: unknown) => reason)

  await jest.advanceTimersByTimeAsync(90_000)

  expect(await error).toMatchObject({ reason: "timeout" })
})
