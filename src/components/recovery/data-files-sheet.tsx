import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ExportSheet, type ExportSheetProps } from "@/components/archive/export-sheet"

export interface DataFilesSheetProps extends Pick<
  ExportSheetProps,
  "adapters" | "authorizeExport" | "onClose"
> {
  /** Relative to the data directory. */
  directories: string[]
}

export function DataFilesSheet({ directories, ...sheetProps }: DataFilesSheetProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ExportSheet
      {...sheetProps}
      title={t("recovery.saveFiles")}
      createArchive={async ({ signal, onProgress }) => {
        const { exportDataFiles } = await import("@/services/recovery/export-data-files")
        return exportDataFiles(sheetProps.adapters, directories, { signal, onProgress })
      }}
    />
  )
}
