import { WebView } from "@expo/dom-webview"
import { File } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"
import type { ReactElement } from "react"
import { Platform } from "react-native"

import { isDomWebViewAvailable } from "@/device/expo/dom-web-view"
import type { FileViewer } from "@/device/file-viewer"

const FLAG_GRANT_READ_URI_PERMISSION = 1

function PdfView({ fileUri }: { fileUri: string }): ReactElement {
  return <WebView source={{ uri: fileUri }} />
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

export function createExpoFileViewer(): FileViewer {
  if (Platform.OS === "android") return { presentation: "external", openFile: startViewIntent }
  if (isDomWebViewAvailable()) return { presentation: "inline", PdfView }
  return { presentation: "external", openFile: async () => "unavailable" }
}
