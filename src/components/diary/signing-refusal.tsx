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
  reason: "draft" | "futureDate"
}

/** Explains why the entry cannot be signed yet, and leads to its form. */
export function SigningRefusal({ entry, reason }: SigningRefusalProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formParams = { projectId: entry.projectId, diaryEntryId: entry.id }
  return (
    <Screen>
      <ScreenHeader title={t("diary.signature.title")} onBack={() => navigation.goBack()} />
      <EmptyState
        icon={Pencil}
        title={t(`diary.signature.${reason}.title`)}
        message={t(`diary.signature.${reason}.message`)}
        action={{
          label: t("diary.editTitle"),
          onPress: () => navigation.dispatch(StackActions.replace("DiaryForm", formParams)),
        }}
      />
    </Screen>
  )
}
