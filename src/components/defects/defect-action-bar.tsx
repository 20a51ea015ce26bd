import MessageSquarePlus from "lucide-react-native/icons/message-square-plus"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DefectEventSheet } from "@/components/defects/defect-event-sheet"
import { ActionBar } from "@/components/ui/action-bar"
import { Button, type ButtonVariant } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import {
  listAllowedActions,
  type DefectAction,
  type DefectEventAction,
} from "@/domain/defects/defect-status"
import type { Defect } from "@/domain/entities/defect"
import { useDefectEventSessionQuery } from "@/hooks/defects/use-form-session-queries"

const ACTION_VARIANTS: Record<DefectAction, ButtonVariant> = {
  start: "secondary",
  mark_fixed: "primary",
  reopen: "secondary",
  accept: "primary",
}

export interface DefectActionBarProps {
  defect: Defect
}

export function DefectActionBar({ defect }: DefectActionBarProps): ReactElement {
  const { t } = useTranslation()
  const [sheetAction, setSheetAction] = useState<DefectEventAction | null>(null)

  return (
    <>
      {sheetAction === null ? (
        <UnsavedCommentRow defect={defect} onPress={setSheetAction} />
      ) : (
        <DefectEventSheet
          defect={defect}
          action={sheetAction}
          onClose={() => setSheetAction(null)}
        />
      )}
      <ActionBar>
        <IconButton
          icon={MessageSquarePlus}
          variant="secondary"
          label={t("defects.addComment")}
          className="size-14 rounded-xl"
          onPress={() => setSheetAction("comment")}
        />
        {listAllowedActions(defect.status).map((action) => (
          <Button
            key={action}
            variant={ACTION_VARIANTS[action]}
            label={t(`defects.actions.${action}`)}
            className="grow px-1"
            onPress={() => setSheetAction(action)}
          />
        ))}
      </ActionBar>
    </>
  )
}

/** Reads the draft when it mounts, which is each time the sheet closes. */
function UnsavedCommentRow({
  defect,
  onPress,
}: DefectActionBarProps & {
  onPress: (action: DefectEventAction) => void
}): ReactElement | null {
  const { t } = useTranslation()
  const session = useDefectEventSessionQuery(defect).data
  if (!session?.restoredDraft) return null
  return (
    <ListRow
      icon={PencilLine}
      label={t("defects.unsavedComment")}
      className="border-t border-border"
      onPress={() => onPress(session.savedValues.action)}
    />
  )
}
