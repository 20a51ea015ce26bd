import { useNavigation } from "@react-navigation/native"
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AdditionSheet } from "@/components/diary/addition-sheet"
import { Button } from "@/components/ui/button"
import type { DiaryEntry } from "@/domain/entities/diary-entry"

export interface DiaryEntryActionsProps {
  entry: DiaryEntry
}

export function DiaryEntryActions({ entry }: DiaryEntryActionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isAdditionSheetOpen, setIsAdditionSheetOpen] = useState(false)
  const routeParams = { projectId: entry.projectId, diaryEntryId: entry.id }

  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border px-4 py-3">
      {entry.signedAt === null ? (
        <>
          <Button
            variant="secondary"
            label={t("common.edit")}
            className="min-w-28 grow px-3"
            onPress={() => navigation.navigate("DiaryForm", routeParams)}
          />
          <Button
            label={t("diary.signature.sign")}
            className="min-w-28 grow px-3"
            onPress={() => navigation.navigate("DiarySignature", routeParams)}
          />
        </>
      ) : (
        <Button
          icon={MessageSquarePlus}
          label={t("diary.addition.add")}
          className="flex-1"
          onPress={() => setIsAdditionSheetOpen(true)}
        />
      )}
      {isAdditionSheetOpen && (
        <AdditionSheet entry={entry} onClose={() => setIsAdditionSheetOpen(false)} />
      )}
    </View>
  )
}
