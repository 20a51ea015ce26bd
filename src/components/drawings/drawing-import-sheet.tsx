import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PageSelectionSheet } from "@/components/drawings/page-selection-sheet"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import type { DrawingImportStep } from "@/hooks/drawings/use-drawing-import"
import { useAdapters } from "@/hooks/use-service-context"
import type { DrawingImportFailure } from "@/services/drawings/drawing-import-error"

export interface DrawingImportSheetProps {
  step: DrawingImportStep
  onCancel: () => void
}

export function DrawingImportSheet({ step, onCancel }: DrawingImportSheetProps): ReactElement {
  const { t } = useTranslation()
  if (step.name === "selecting") return <PageSelectionSheet step={step} onCancel={onCancel} />
  if (step.name === "failed") {
    return (
      <Sheet isOpen title={t("drawings.import.failedTitle")} onClose={onCancel}>
        <ImportFailureBanner {...step.failure} />
      </Sheet>
    )
  }
  return (
    <Sheet
      isOpen
      title={t("drawings.import.progressTitle")}
      isDismissible={false}
      onClose={onCancel}
    >
      {step.name === "reading" && (
        <ImportProgress label={t("drawings.import.reading")} fraction={0} />
      )}
      {step.name === "rasterizing" && (
        <ImportProgress
          label={t("drawings.import.progress", {
            current: step.completedPageCount + 1,
            total: step.selectedPageCount,
          })}
          // Reading the file counts as one completed unit of work.
          fraction={(step.completedPageCount + 1) / (step.selectedPageCount + 1)}
        />
      )}
      <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  )
}

function ImportProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <>
      <Text tone="muted" aria-live="polite">
        {label}
      </Text>
      <ProgressBar label={label} fraction={fraction} />
    </>
  )
}

function ImportFailureBanner({ reason, pageNumber }: DrawingImportFailure): ReactElement {
  const { t } = useTranslation()
  const { linkOpener } = useAdapters()
  switch (reason) {
    case "camera_denied":
    case "gallery_denied":
      return (
        <Banner
          tone="warning"
          message={t(`attachments.failures.${reason}`)}
          action={{
            label: t("common.openSettings"),
            onPress: () => void linkOpener.openSystemSettings(),
          }}
        />
      )
    case "picker_failed":
      return <Banner tone="destructive" message={t("attachments.failures.picker_failed")} />
    default:
      return (
        <Banner tone="destructive" message={t(`drawings.failures.${reason}`, { pageNumber })} />
      )
  }
}
