import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { useToast } from "@/components/ui/toast"
import type { Transaction } from "@/database/database"
import { useCloseScreen } from "@/hooks/use-close-screen"
import { useProjectMutation } from "@/hooks/use-service-mutation"

export interface DeleteRecordButtonProps {
  projectId: string
  label: string
  dialogTitle: string
  /** Names what is deleted with the record, and what is kept. */
  dialogMessage: string
  /** Text that the user has to type before Delete is enabled. */
  confirmationText?: string
  deleteRecord: (transaction: Transaction) => Promise<void>
  /** Called before the screen closes. */
  onDeleted?: () => void
}

/** A header button that asks, deletes the screen's record and goes back. */
export function DeleteRecordButton({
  projectId,
  label,
  dialogTitle,
  dialogMessage,
  confirmationText,
  deleteRecord,
  onDeleted,
}: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const closeScreen = useCloseScreen()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const deletion = useProjectMutation(projectId, deleteRecord, {
    onSuccess: () => {
      setIsDialogOpen(false)
      onDeleted?.()
      showToast(t("common.deleted"))
      closeScreen()
    },
  })

  return (
    <>
      <IconButton icon={Trash} label={label} onPress={() => setIsDialogOpen(true)} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={dialogTitle}
        message={dialogMessage}
        confirmationText={confirmationText}
        confirmLabel={t("common.delete")}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  )
}
