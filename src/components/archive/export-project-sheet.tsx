import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ExportSheet } from "@/components/archive/export-sheet"
import type { Project } from "@/domain/entities/project"
import { useExportAuthorization } from "@/hooks/lock/use-export-authorization"
import { useUnlockWaiter } from "@/hooks/lock/use-unlock-waiter"
import { useServiceContext } from "@/hooks/use-service-context"

export interface ExportProjectSheetProps {
  project: Project
  onClose: () => void
}

export function ExportProjectSheet({ project, onClose }: ExportProjectSheetProps): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const authorizeExport = useExportAuthorization()
  const waitUntilUnlocked = useUnlockWaiter()
  return (
    <ExportSheet
      title={t("archive.export.title")}
      adapters={context.adapters}
      sharesAutomatically
      authorizeExport={authorizeExport}
      createArchive={async (options) => {
        const { exportProject } = await import("@/services/archive/export-project")
        const archive = await exportProject(context, project.id, options)
        await waitUntilUnlocked()
        return archive
      }}
      onClose={onClose}
    />
  )
}
