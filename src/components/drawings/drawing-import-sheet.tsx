import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PageSelection } from "@/components/drawings/page-selection"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import type { DrawingImportStep } from "@/hooks/drawings/use-drawing-import"
import { useAdapters } from "@/hooks/use-service-context"
import type { DrawingImportFailure } from "@/services/drawings/drawing-import-error"

const TITLE_KEYS = {
  reading: "drawings.import.progressTitle",
  selecting: "drawings.import.selectPagesTitle",
  rasterizing: "drawings.import.progressTitle",
  failed: "drawings.import.failedTitle",
} as const

export interface DrawingImportSheetProps {
  step: DrawingImportStep
  onCancel: () => void
}

export function DrawingImportSheet({ step, onCancel }: DrawingImportSheetProps): ReactElement {
  const { t } = useTranslation()
  const isWorking = step.name === "reading" || step.name === "rasterizing"
  return (
    <Sheet isOpen title={t(TITLE_KEYS[step.name])} isDismissible={!isWorking} onClose={onCancel}>
      {step.name === "reading" && (
        <ImportProgress label={t("drawings.import.reading")} fraction={0} />
      )}
      {step.name === "selecting" && (
        <PageSelection pageCount={step.pageCount} onConfirm={step.confirmPages} />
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
      {step.name === "failed" && <ImportFailureBanner {...step.failure} />}
      {isWorking && <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />}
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
