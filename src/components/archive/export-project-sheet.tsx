import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ExportSheet } from "@/components/archive/export-sheet"
import type { Project } from "@/domain/entities/project"
import { useExportAuthorization } from "@/hooks/lock/use-export-authorization"
import { useIsLocked } from "@/hooks/lock/use-is-locked"
import { useServiceContext } from "@/hooks/use-service-context"

export interface ExportProjectSheetProps {
  project: Project
  onClose: () => void
}

export function ExportProjectSheet({ project, onClose }: ExportProjectSheetProps): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const authorizeExport = useExportAuthorization()
  const isLocked = useIsLocked()
  return (
    <ExportSheet
      title={t("archive.export.title")}
      adapters={context.adapters}
      // The system's share sheet would open above the lock screen.
      sharesAutomatically={!isLocked}
      authorizeExport={authorizeExport}
      createArchive={async (options) => {
        const { exportProject } = await import("@/services/archive/export-project")
        return exportProject(context, project.id, options)
      }}
      onClose={onClose}
    />
  )
}
