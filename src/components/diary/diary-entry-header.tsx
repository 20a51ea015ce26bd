import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenHeader } from "@/components/ui/screen-header"
import { deleteDiaryEntry } from "@/database/repositories/diary-repository"
import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import { joinTexts } from "@/domain/join-texts"
import { useFormatters } from "@/hooks/use-formatters"

export interface DiaryEntryHeaderProps {
  entry: DiaryEntryDetails
}

export function DiaryEntryHeader({ entry }: DiaryEntryHeaderProps): ReactElement {
  const { id: diaryEntryId, projectId } = entry
  const { t } = useTranslation()
  const navigation = useNavigation()
  const date = useFormatters().formatDate(entry.date)
  const isSigned = entry.signedAt !== null
  const subtitle = joinTexts([
    isSigned ? t("diary.signed") : t("diary.unsigned"),
    entry.additions.length > 0 && t("diary.addition.count", { count: entry.additions.length }),
  ])
  const deletionWarnings = [
    isSigned && t("diary.deleteSignedMessage"),
    t("diary.deleteMessage", { count: entry.attachments.length }),
  ]

  return (
    <ScreenHeader
      title={date}
      subtitle={subtitle}
      right={
        <>
          {!isSigned && (
            <IconButton
              icon={Pencil}
              label={t("diary.editTitle")}
              onPress={() => navigation.navigate("DiaryForm", { projectId, diaryEntryId })}
            />
          )}
          <DeleteRecordButton
            projectId={projectId}
            label={t("diary.delete")}
            dialogTitle={t(isSigned ? "diary.deleteSignedTitle" : "diary.deleteTitle", { date })}
            dialogMessage={joinTexts(deletionWarnings, " ")}
            confirmationText={isSigned ? t("common.delete") : undefined}
            deleteRecord={(transaction) => deleteDiaryEntry(transaction, diaryEntryId)}
          />
        </>
      }
      onBack={() => navigation.goBack()}
    />
  )
}
