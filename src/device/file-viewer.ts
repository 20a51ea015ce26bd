import type { ComponentType } from "react"

/** iOS displays a PDF inside the app; Android passes it to another app. */
export type FileViewer =
  | { presentation: "inline"; PdfView: ComponentType<{ fileUri: string }> }
  | {
      presentation: "external"
      openFile(fileUri: string, mimeType: string): Promise<"opened" | "unavailable">
    }
