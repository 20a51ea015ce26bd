import type { ReactElement } from "react"

import type { FileViewer } from "@/device/file-viewer"

function PdfView({ fileUri }: { fileUri: string }): ReactElement {
  return <iframe title="PDF" src={fileUri} style={{ flex: 1, border: 0 }} />
}

export const browserFileViewer: FileViewer = { presentation: "inline", PdfView }
