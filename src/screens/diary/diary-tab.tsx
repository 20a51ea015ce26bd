import { useNavigation } from "@react-navigation/native"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DayHeading } from "@/components/diary/day-heading"
import { DiaryEntryRow } from "@/components/diary/diary-entry-row"
import { DiaryListHeader } from "@/components/diary/diary-list-header"
import { PagedList } from "@/components/query/paged-list"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { Separator } from "@/components/ui/separator"
import { createDiaryRowSource } from "@/database/repositories/diary-list-repository"
import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import type { ProjectTabProps } from "@/domain/project-tabs"
import { useListExtentQuery, type PagedRows } from "@/hooks/use-paged-rows"

const ESTIMATED_ROW_HEIGHT = 160

export function DiaryTab({ project: { id: projectId }, request }: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const rows: PagedRows<DiaryEntryDetails> = {
    queryKey: ["diaryRows", projectId],
    source: createDiaryRowSource(projectId),
  }
  const entryCount = useListExtentQuery(rows, request?.recordId).data?.rowCount ?? 0

  function openForm(): void {
    navigation.navigate("DiaryForm", { projectId })
  }

  return (
    <>
      {entryCount > 0 && <DiaryListHeader projectId={projectId} entryCount={entryCount} />}
      <PagedList
        rows={rows}
        estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
        targetRecordId={request?.recordId}
        emptyState={
          <EmptyState
            icon={NotebookPen}
            title={t("diary.emptyTitle")}
            message={t("diary.emptyMessage")}
            action={{ label: t("diary.writeToday"), onPress: openForm }}
          />
        }
        renderRow={({ row: entry, previousRow: previousEntry }) => (
          <>
            {entry.date !== previousEntry?.date && (
              <DayHeading date={entry.date} className="px-4 pt-4" />
            )}
            <DiaryEntryRow entry={entry} />
            <Separator className="ml-4" />
          </>
        )}
      />
      <FloatingButton label={t("diary.newTitle")} onPress={openForm} />
    </>
  )
}
