import { render, screen } from "@testing-library/react-native"

import { isDomWebViewAvailable } from "@/device/expo/dom-web-view"
import { createExpoFileViewer } from "@/device/expo/expo-file-viewer"

jest.mock("@expo/dom-webview", () => ({ WebView: "WebView" }))
jest.mock("@/device/expo/dom-web-view")

test("loads the PDF into a WebView", async () => {
  jest.mocked(isDomWebViewAvailable).mockReturnValue(true)
  const fileViewer = createExpoFileViewer()
  if (fileViewer.presentation !== "inline") throw new Error('presentation must be "inline"')

  await render(<fileViewer.PdfView fileUri="file:///plan.pdf" />)

  expect(screen.root).toHaveProp("source", { uri: "file:///plan.pdf" })
})

test("is unavailable without the native WebView", async () => {
  jest.mocked(isDomWebViewAvailable).mockReturnValue(false)
  const fileViewer = createExpoFileViewer()
  if (fileViewer.presentation !== "external") throw new Error('presentation must be "external"')

  expect(await fileViewer.openFile("file:///plan.pdf", "application/pdf")).toBe("unavailable")
})
