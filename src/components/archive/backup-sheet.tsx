import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ExportSheet } from "@/components/archive/export-sheet"
import { useExportAuthorization } from "@/hooks/lock/use-export-authorization"
import { useServiceContext } from "@/hooks/use-service-context"
import { useSettingsMutation } from "@/hooks/use-settings"

export interface BackupSheetProps {
  onClose: () => void
}

export function BackupSheet({ onClose }: BackupSheetProps): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const authorizeExport = useExportAuthorization()
  const settingsMutation = useSettingsMutation()
  return (
    <ExportSheet
      title={t("archive.backup.title")}
      advice={t("archive.backup.advice")}
      adapters={context.adapters}
      authorizeExport={authorizeExport}
      createArchive={async ({ signal, onProgress }) => {
        const { createBackup } = await import("@/services/archive/create-backup")
        return createBackup(context, { signal, onProgress })
      }}
      onDelivered={({ exportedAt }) =>
        settingsMutation.mutate({ lastBackupAt: exportedAt, firstChangeSinceBackupAt: null })
      }
      onClose={onClose}
    />
  )
}
