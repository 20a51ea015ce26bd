import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useToast } from "@/components/ui/toast"
import type { DeviceAdapters } from "@/device/device-adapters"
import { requestQuarantine } from "@/services/recovery/quarantine"

export interface StartOverDialogProps {
  adapters: DeviceAdapters
  /** The new database has no lock, so starting over gives access to the old files. */
  authorizeAccess: () => Promise<boolean>
  onRestart: () => void
  onClose: () => void
}

export function StartOverDialog({
  adapters,
  authorizeAccess,
  onRestart,
  onClose,
}: StartOverDialogProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const [isPending, setIsPending] = useState(false)

  async function handleConfirm(): Promise<void> {
    setIsPending(true)
    if (!(await authorizeAccess())) return onClose()
    try {
      await requestQuarantine(adapters)
      onRestart()
    } catch {
      showToast(t("common.errors.writeFailed"), "error")
      onClose()
    }
  }

  return (
    <ConfirmDialog
      isOpen
      title={t("recovery.startOverTitle")}
      message={t("recovery.startOverMessage")}
      confirmLabel={t("recovery.startOverConfirm")}
      isLoading={isPending}
      onConfirm={() => void handleConfirm()}
      onClose={onClose}
    />
  )
}
