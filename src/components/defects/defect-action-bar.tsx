import MessageSquarePlus from "lucide-react-native/icons/message-square-plus"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DefectEventSheet } from "@/components/defects/defect-event-sheet"
import { Button, type ButtonVariant } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { ListRow } from "@/components/ui/list-row"
import { listAllowedActions, type DefectAction } from "@/domain/defects/defect-status"
import type { Defect } from "@/domain/entities/defect"
import { useDefectEventSessionQuery } from "@/hooks/defects/use-defect-form-session-queries"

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
  const [sheetAction, setSheetAction] = useState<DefectAction | "comment" | null>(null)

  return (
    <View className="border-t border-border">
      {sheetAction === null ? (
        <UnsavedCommentRow defect={defect} onPress={() => setSheetAction("comment")} />
      ) : (
        <DefectEventSheet
          defect={defect}
          action={sheetAction}
          onClose={() => setSheetAction(null)}
        />
      )}
      <View className="flex-row flex-wrap gap-2 px-4 py-3">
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
      </View>
    </View>
  )
}

/** Reads the draft when it mounts, which is each time the sheet closes. */
function UnsavedCommentRow({
  defect,
  onPress,
}: DefectActionBarProps & { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation()
  const session = useDefectEventSessionQuery(defect).data
  if (!session?.restoredDraft) return null
  return (
    <ListRow
      icon={PencilLine}
      label={t("defects.unsavedComment")}
      className="-mb-3"
      onPress={onPress}
    />
  )
}
