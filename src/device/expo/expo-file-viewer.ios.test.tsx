import { fireEvent, render, screen } from "@testing-library/react-native"
import { NativeModules } from "react-native"

import { expoFileViewer } from "@/device/expo/expo-file-viewer"

const decideNavigation = jest.fn()

// Only the native module is replaced, so the library's own origin check decides.
NativeModules.RNCWebViewModule = {
  shouldStartLoadWithLockIdentifier: (isAllowed: boolean) => decideNavigation(isAllowed),
}

async function renderNativeWebView() {
  if (expoFileViewer.presentation !== "inline") throw new Error('presentation must be "inline"')
  await render(<expoFileViewer.PdfView fileUri="file:///plan.pdf" />)
  const [webView] = screen.container.queryAll((element) => element.type === "RNCWebView")
  if (webView === undefined) throw new Error("PdfView rendered no RNCWebView")
  return webView
}

test("loads the PDF into a WebView", async () => {
  expect(await renderNativeWebView()).toHaveProp("source", { uri: "file:///plan.pdf" })
})

test.each([
  ["file:///plan.pdf", true],
  ["https://example.com/", false],
])("a navigation to %s is allowed: %s", async (url, expectedIsAllowed) => {
  await fireEvent(await renderNativeWebView(), "shouldStartLoadWithRequest", {
    nativeEvent: { url },
  })

  expect(decideNavigation).toHaveBeenLastCalledWith(expectedIsAllowed)
})

test("a long press on a link loads no preview", async () => {
  expect(await renderNativeWebView()).toHaveProp("allowsLinkPreview", false)
})
