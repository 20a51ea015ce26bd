import { File } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"
import type { ReactElement } from "react"
import { Platform } from "react-native"
import { WebView } from "react-native-webview"

import type { FileViewer } from "@/device/file-viewer"

const FLAG_GRANT_READ_URI_PERMISSION = 1

/** A tapped link to any other origin opens in the system browser, so the app loads no web page. */
const ALLOWED_ORIGINS = ["file://*"]

function PdfView({ fileUri }: { fileUri: string }): ReactElement {
  return (
    <WebView
      source={{ uri: fileUri }}
      originWhitelist={ALLOWED_ORIGINS}
      allowsLinkPreview={false}
    />
  )
}

async function startViewIntent(
  fileUri: string,
  mimeType: string,
): Promise<"opened" | "unavailable"> {
  const parameters = {
    data: new File(fileUri).contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }
  try {
    await startActivityAsync("android.intent.action.VIEW", parameters)
    return "opened"
  } catch {
    // ActivityNotFoundException has no error code of its own.
    return "unavailable"
  }
}

export const expoFileViewer: FileViewer =
  Platform.OS === "android"
    ? { presentation: "external", openFile: startViewIntent }
    : { presentation: "inline", PdfView }
