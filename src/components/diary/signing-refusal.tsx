import { StackActions, useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import type { DiaryEntry } from "@/domain/entities/diary-entry"

export interface SigningRefusalProps {
  entry: DiaryEntry
  reason: "draft" | "futureDate" | "markupDraft"
  /** The photo whose markup is unsaved. */
  photoId?: string
}

/** Explains why the entry cannot be signed yet, and leads to its form or the photo's markup. */
export function SigningRefusal({ entry, reason, photoId }: SigningRefusalProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formParams = { projectId: entry.projectId, diaryEntryId: entry.id }
  const editAction = photoId
    ? StackActions.replace("PhotoMarkup", { attachmentId: photoId })
    : StackActions.replace("DiaryForm", formParams)
  return (
    <Screen>
      <ScreenHeader title={t("diary.signature.title")} onBack={() => navigation.goBack()} />
      <EmptyState
        icon={Pencil}
        title={t(`diary.signature.${reason}.title`)}
        message={t(`diary.signature.${reason}.message`)}
        action={{
          label: photoId ? t("attachments.markup.title") : t("diary.editTitle"),
          onPress: () => navigation.dispatch(editAction),
        }}
      />
    </Screen>
  )
}
