import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Save from "lucide-react-native/icons/save"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ActionSheet } from "@/components/ui/action-sheet"
import { countDraftOwnedAttachments } from "@/domain/drafts"
import type { DraftController } from "@/hooks/drafts/use-draft-form"
import { useServiceMutation } from "@/hooks/use-service-mutation"

export interface LeaveFormSheetProps {
  draft: DraftController
}

/** Intercepts navigation away from a changed form and asks what becomes of its draft. */
export function LeaveFormSheet({ draft }: LeaveFormSheetProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null)
  // When the draft cannot be written, the form stays open and keeps the only copy of its values.
  const keepMutation = useServiceMutation<NavigationAction>(() => draft.persistDraft(), {
    onSuccess: (_result, action) => navigation.dispatch(action),
  })

  usePreventRemove(draft.hasChanges, ({ data: { action } }) => {
    if (draft.getIsClosed()) navigation.dispatch(action)
    else setPendingAction(action)
  })

  function discardAndLeave(action: NavigationAction): void {
    draft.discardDraft(() => {
      // An open draft is written once more when its form unmounts.
      draft.closeDraft()
      navigation.dispatch(action)
    })
  }

  if (pendingAction === null) return null
  return (
    <ActionSheet
      isOpen
      title={t("common.draft.leaveTitle")}
      onClose={() => setPendingAction(null)}
      actions={[
        {
          label: t("common.draft.continueEditing"),
          icon: Pencil,
          onPress: () => setPendingAction(null),
        },
        {
          label: t("common.draft.keep"),
          icon: Save,
          onPress: () => keepMutation.mutate(pendingAction),
        },
        {
          label: t("common.draft.discard"),
          sublabel: t("common.draft.discardMessage", {
            count: countDraftOwnedAttachments(draft.addedAttachments),
          }),
          icon: Trash,
          tone: "destructive",
          onPress: () => discardAndLeave(pendingAction),
        },
      ]}
    />
  )
}
