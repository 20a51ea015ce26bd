import { printToFileAsync } from "expo-print"
import { Platform } from "react-native"

import { createExpoPdfRenderer } from "@/device/expo/expo-pdf-renderer"

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }))
jest.useFakeTimers()

const HTML = "<head></head>"
const printToFile = jest.mocked(printToFileAsync)

beforeEach(() => {
  printToFile.mockReset().mockResolvedValue({ uri: "file:///Print/1.pdf", numberOfPages: 1 })
})

test("returns the URI of the PDF", async () => {
  expect(await createExpoPdfRenderer().renderPdf(HTML)).toBe("file:///Print/1.pdf")
})

test("prints A4 with the platform's kind of margins", async () => {
  await createExpoPdfRenderer().renderPdf(HTML)

  const expectedOptions =
    Platform.OS === "android"
      ? { html: "<head><style>@page{margin:42pt}</style></head>", textZoom: 100 }
      : { html: HTML, margins: { top: 42, right: 42, bottom: 42, left: 42 } }
  expect(printToFile).toHaveBeenCalledWith({ width: 595, height: 842, ...expectedOptions })
})

test("rejects when printing fails", async () => {
  printToFile.mockRejectedValue(new Error("ENOSPC"))

  await expect(createExpoPdfRenderer().renderPdf(HTML)).rejects.toThrow("ENOSPC")
})

test("starts no job while another is running", async () => {
  printToFile.mockReturnValueOnce(new Promise(() => {}))
  const renderer = createExpoPdfRenderer()

  void Promise.allSettled([renderer.renderPdf(HTML), renderer.renderPdf(HTML)])
  await jest.advanceTimersByTimeAsync(1000)

  expect(printToFile).toHaveBeenCalledTimes(1)
})

test("times out a job that never settles and runs the next one", async () => {
  printToFile.mockReturnValueOnce(new Promise(() => {}))
  const renderer = createExpoPdfRenderer()

  const results = Promise.allSettled([renderer.renderPdf(HTML), renderer.renderPdf(HTML)])
  await jest.advanceTimersByTimeAsync(120_000)

  expect(await results).toMatchObject([{ status: "rejected" }, { status: "fulfilled" }])
})
