import FolderOpen from "lucide-react-native/icons/folder-open"
import MapIcon from "lucide-react-native/icons/map"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PickFailureBanner } from "@/components/attachments/pick-failure-banner"
import { SOURCE_ICONS } from "@/components/attachments/source-icons"
import { DocumentGrid } from "@/components/documents/document-grid"
import { AddDrawingFlow } from "@/components/drawings/add-drawing-flow"
import { DrawingsSection } from "@/components/drawings/drawings-section"
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"
import { Banner } from "@/components/ui/banner"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterCapsules } from "@/components/ui/filter-capsules"
import { FloatingButton } from "@/components/ui/floating-button"
import { useToast } from "@/components/ui/toast"
import type { DocumentFilter } from "@/domain/attachments/photo"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import { ATTACHMENT_KINDS } from "@/domain/entities/attachment"
import type { ProjectTabProps } from "@/domain/project-tabs"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { useAttachmentPicker } from "@/hooks/attachments/use-attachment-picker"
import { useDrawingSummariesQuery } from "@/hooks/drawings/use-drawing-queries"
import { ATTACHMENT_SOURCES, type AttachmentSource } from "@/services/attachments/pickers"

const KIND_FILTERS = ["all", ...ATTACHMENT_KINDS] as const

export function DocumentsTab({ project, request }: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const [kind, setKind] = useState<DocumentFilter["kind"]>("all")
  const [targetId, setTargetId] = useState(request?.recordId)
  const [openSheet, setOpenSheet] = useState<"source" | "drawing" | null>(null)
  // Loading the plans here, before the grid's rows, keeps their section from shifting the grid.
  const drawings = useDrawingSummariesQuery(project.id, EMPTY_DEFECT_FILTER).data ?? []
  const showsDrawings = kind === "all" && drawings.length > 0
  const picker = useAttachmentPicker({
    // A gallery photo is listed under the day it was taken, which can be far down the grid.
    onAdded: (attachments) => {
      setKind("all")
      setTargetId(attachments[0].id)
      showToast(t("documents.added", { count: attachments.length }), "success")
    },
  })

  function buildSourceAction(source: AttachmentSource): SheetAction {
    const target = buildStandaloneTarget(project.id, source === "files" ? "document" : "photo")
    return {
      label: t(`attachments.sources.${source}`),
      icon: SOURCE_ICONS[source],
      onPress: () => picker.openPicker(source, target),
    }
  }

  function handleKindChange(selectedKind: DocumentFilter["kind"]): void {
    setKind(selectedKind)
    setTargetId(undefined)
  }

  function handleAddDrawing(): void {
    handleKindChange("all")
    setOpenSheet("drawing")
  }

  return (
    <>
      <FilterCapsules
        options={KIND_FILTERS.map((value) => ({ value, label: t(`documents.filters.${value}`) }))}
        value={kind}
        onChange={handleKindChange}
      />
      {picker.isPending ? (
        <Banner tone="muted" message={t("attachments.adding")} className="mx-4 my-2" />
      ) : (
        <PickFailureBanner picker={picker} className="mx-4 my-2" />
      )}
      <DocumentGrid
        filter={{ projectId: project.id, kind }}
        targetAttachmentId={targetId}
        header={
          showsDrawings ? (
            <DrawingsSection project={project} targetDrawingId={targetId} />
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title={t(`documents.emptyTitles.${kind}`)}
            message={t(`documents.emptyMessages.${kind}`)}
            actionVariant="secondary"
            action={
              kind === "receipt"
                ? undefined
                : { label: t("documents.addFirst"), onPress: () => setOpenSheet("source") }
            }
          />
        }
      />
      <FloatingButton label={t("documents.add")} onPress={() => setOpenSheet("source")} />
      <ActionSheet
        isOpen={openSheet === "source"}
        title={t("documents.add")}
        actions={[
          ...ATTACHMENT_SOURCES.map(buildSourceAction),
          { label: t("drawings.add"), icon: MapIcon, onPress: handleAddDrawing },
        ]}
        onClose={() => setOpenSheet(null)}
      />
      <AddDrawingFlow
        projectId={project.id}
        isOpen={openSheet === "drawing"}
        onClose={() => setOpenSheet(null)}
      />
    </>
  )
}
