import { useEffect, useEffectEvent, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CreatedArchive, type CreatedArchiveProps } from "@/components/archive/created-archive"
import { TaskProgress } from "@/components/archive/task-progress"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { isCorruptionError } from "@/database/sqlite-errors"
import { hasArchiveFailure } from "@/formats/archive/archive-error"
import { useTask } from "@/hooks/archive/use-task"
import type { ProjectExportOptions } from "@/services/archive/export-project"
import type { ExportResult } from "@/services/archive/zip-file"

export interface ExportSheetProps extends Omit<CreatedArchiveProps, "archive"> {
  title: string
  authorizeExport: () => Promise<boolean>
  createArchive: (options: ProjectExportOptions) => Promise<ExportResult>
  onClose: () => void
}

interface Attempt {
  number: number
  includesReport: boolean
}

/** Authorizes, creates and hands over a zip. It needs no database, so the recovery screen uses it too. */
export function ExportSheet({ authorizeExport, ...props }: ExportSheetProps): ReactElement | null {
  const [attempt, setAttempt] = useState<Attempt | null>(null)

  function handleAuthorization(isAuthorized: boolean): void {
    if (isAuthorized) setAttempt({ number: 1, includesReport: true })
    else props.onClose()
  }

  const requestAuthorization = useEffectEvent(() => authorizeExport().then(handleAuthorization))
  useEffect(() => void requestAuthorization(), [])

  if (attempt === null) return null
  return (
    <ExportAttempt
      {...props}
      key={attempt.number}
      includesReport={attempt.includesReport}
      onRetry={(includesReport) => setAttempt({ number: attempt.number + 1, includesReport })}
    />
  )
}

interface ExportAttemptProps extends Omit<ExportSheetProps, "authorizeExport"> {
  includesReport: boolean
  onRetry: (includesReport: boolean) => void
}

function ExportAttempt({
  title,
  createArchive,
  includesReport,
  onRetry,
  onClose,
  ...archiveProps
}: ExportAttemptProps): ReactElement {
  const { t } = useTranslation()
  const task = useTask((options) => createArchive({ ...options, includesReport }))

  return (
    <Sheet isOpen title={title} isDismissible={task.status !== "running"} onClose={onClose}>
      {task.status === "running" && (
        <TaskProgress
          label={t("archive.export.running")}
          fraction={task.fraction}
          onCancel={onClose}
        />
      )}
      {task.status === "failed" && <ExportFailure error={task.error} onRetry={onRetry} />}
      {task.status === "finished" && <CreatedArchive {...archiveProps} archive={task.result} />}
    </Sheet>
  )
}

interface ExportFailureProps extends Pick<ExportAttemptProps, "onRetry"> {
  error: unknown
}

function ExportFailure({ error, onRetry }: ExportFailureProps): ReactElement {
  const { t } = useTranslation()
  if (hasArchiveFailure(error, "json_too_large")) {
    return <Banner tone="destructive" message={t("archive.export.tooLarge")} />
  }
  if (isCorruptionError(error)) {
    return <Banner tone="destructive" message={t("archive.export.databaseDamaged")} />
  }
  return (
    <>
      <Banner tone="destructive" message={t("archive.export.failed")} />
      <View className="gap-2">
        <Button label={t("ui.retry")} onPress={() => onRetry(true)} />
        {hasArchiveFailure(error, "report_failed") && (
          <Button
            variant="secondary"
            label={t("archive.export.withoutReport")}
            onPress={() => onRetry(false)}
          />
        )}
      </View>
    </>
  )
}
