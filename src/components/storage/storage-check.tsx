import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { TaskProgress } from "@/components/archive/task-progress"
import { StartOverDialog } from "@/components/recovery/start-over-dialog"
import { FaultyAttachmentList } from "@/components/storage/faulty-attachment-list"
import { Banner } from "@/components/ui/banner"
import { useTask } from "@/hooks/archive/use-task"
import { useExportAuthorization } from "@/hooks/lock/use-export-authorization"
import { useRestart } from "@/hooks/recovery/use-restart"
import { useServiceContext } from "@/hooks/use-service-context"
import { ignoreFailure } from "@/services/ignore-failure"
import { checkStorage } from "@/services/storage/check-storage"

export interface StorageCheckProps {
  onCancel: () => void
}

/** Runs the check on mount, and shows its progress and result. */
export function StorageCheck({ onCancel }: StorageCheckProps): ReactElement {
  const { t } = useTranslation()
  const context = useServiceContext()
  const task = useTask((options) => checkStorage(context, options))

  if (task.status === "running") {
    return (
      <TaskProgress
        label={t("archive.storage.checking")}
        fraction={task.fraction}
        onCancel={onCancel}
      />
    )
  }
  if (task.status === "failed") {
    return <Banner tone="destructive" message={t("archive.storage.checkFailed")} />
  }

  const { isDatabaseIntact, attachmentCount, faultyAttachments } = task.result
  if (isDatabaseIntact && faultyAttachments.length === 0) {
    return (
      <Banner
        tone="success"
        title={t("archive.storage.intactTitle")}
        message={t("archive.storage.intactMessage", { count: attachmentCount })}
      />
    )
  }
  return (
    <>
      {!isDatabaseIntact && <DamagedDatabaseBanner />}
      {faultyAttachments.length > 0 && <FaultyAttachmentList attachments={faultyAttachments} />}
    </>
  )
}

function DamagedDatabaseBanner(): ReactElement {
  const { t } = useTranslation()
  const { adapters, database } = useServiceContext()
  const authorizeExport = useExportAuthorization()
  const restartApp = useRestart()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  async function handleRestart(): Promise<void> {
    // The next startup moves the database file, so the connection must be closed by then.
    await ignoreFailure(database.close())
    restartApp()
  }

  return (
    <>
      <Banner
        tone="destructive"
        title={t("archive.storage.databaseDamagedTitle")}
        message={t("archive.storage.databaseDamagedMessage")}
        action={{ label: t("recovery.startOver"), onPress: () => setIsDialogOpen(true) }}
      />
      {isDialogOpen && (
        <StartOverDialog
          adapters={adapters}
          authorizeAccess={authorizeExport}
          onRestart={() => void handleRestart()}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
