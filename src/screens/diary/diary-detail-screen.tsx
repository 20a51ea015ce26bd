import FileText from "lucide-react-native/icons/file-text"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { DiaryEntryActions } from "@/components/diary/diary-entry-actions"
import { DiaryEntryContent } from "@/components/diary/diary-entry-content"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { DiaryPdfSheet } from "@/components/reports/diary-pdf-sheet"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { deleteDiaryEntry } from "@/database/repositories/diary-repository"
import { useDiaryEntryQuery } from "@/hooks/diary/use-diary-queries"
import { useFormatters } from "@/hooks/use-formatters"
import type { StackScreenProps } from "@/navigation/routes"

export function DiaryDetailScreen({
  route,
  navigation,
}: StackScreenProps<"DiaryDetail">): ReactElement {
  const { projectId, diaryEntryId } = route.params
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const entryQuery = useDiaryEntryQuery(diaryEntryId)
  const [isPdfSheetOpen, setIsPdfSheetOpen] = useState(false)

  return (
    <ScreenQueryBoundary query={entryQuery}>
      {(entry) =>
        entry && (
          <Screen>
            <ScreenHeader
              title={formatDate(entry.date)}
              subtitle={entry.signedAt === null ? t("diary.unsigned") : t("diary.signed")}
              right={
                <>
                  <IconButton
                    icon={FileText}
                    label={t("reports.diary.create")}
                    onPress={() => setIsPdfSheetOpen(true)}
                  />
                  {entry.signedAt === null && (
                    <DeleteRecordButton
                      projectId={projectId}
                      label={t("diary.delete")}
                      dialogTitle={t("diary.deleteTitle", { date: formatDate(entry.date) })}
                      dialogMessage={t("diary.deleteMessage", { count: entry.attachments.length })}
                      deleteRecord={(transaction) => deleteDiaryEntry(transaction, diaryEntryId)}
                    />
                  )}
                </>
              }
              onBack={() => navigation.goBack()}
            />
            <ScrollView>
              <DiaryEntryContent entry={entry} />
            </ScrollView>
            <DiaryEntryActions entry={entry} />
            <DiaryPdfSheet
              isOpen={isPdfSheetOpen}
              projectId={projectId}
              date={entry.date}
              onClose={() => setIsPdfSheetOpen(false)}
            />
          </Screen>
        )
      }
    </ScreenQueryBoundary>
  )
}
