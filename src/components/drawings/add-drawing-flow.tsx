import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SOURCE_ICONS } from "@/components/attachments/source-icons"
import { DrawingImportSheet } from "@/components/drawings/drawing-import-sheet"
import { ActionSheet } from "@/components/ui/action-sheet"
import { useToast } from "@/components/ui/toast"
import { useDrawingImport } from "@/hooks/drawings/use-drawing-import"
import { useDrawingsQuery } from "@/hooks/drawings/use-drawing-queries"
import { useAdapters } from "@/hooks/use-service-context"
import type { AttachmentSource } from "@/services/attachments/pickers"

const SOURCES: AttachmentSource[] = ["files", "gallery", "camera"]

export interface AddDrawingFlowProps {
  projectId: string
  /** Shows the choice of source. The import continues after `onClose`, so keep the flow mounted. */
  isOpen: boolean
  onClose: () => void
}

export function AddDrawingFlow({ projectId, isOpen, onClose }: AddDrawingFlowProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { HostView } = useAdapters().pdfRasterizer
  const drawingCount = useDrawingsQuery(projectId).data?.length ?? 0
  const { step, activeSource, startImport, cancelImport } = useDrawingImport({
    projectId,
    defaultTitle: t("drawings.defaultTitle", { number: drawingCount + 1 }),
    onAdded: (count) => showToast(t("drawings.import.added", { count }), "success"),
  })

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={t("drawings.add")}
        actions={SOURCES.map((source) => ({
          icon: SOURCE_ICONS[source],
          label: t(`drawings.import.${source}`),
          sublabel: source === "files" ? t("drawings.import.fileHint") : null,
          disabled: activeSource !== null,
          onPress: () => startImport(source),
        }))}
        onClose={onClose}
      />
      {step !== null && <DrawingImportSheet step={step} onCancel={cancelImport} />}
      {activeSource === "files" && <HostView />}
    </>
  )
}
