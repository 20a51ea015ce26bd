import { useNavigation } from "@react-navigation/native"
import FileText from "lucide-react-native/icons/file-text"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DayHeading } from "@/components/diary/day-heading"
import { DiaryEntryRow } from "@/components/diary/diary-entry-row"
import { PagedList } from "@/components/query/paged-list"
import { DiaryPdfSheet } from "@/components/reports/diary-pdf-sheet"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { ListToolbar } from "@/components/ui/list-toolbar"
import { Separator } from "@/components/ui/separator"
import { createDiaryRowSource } from "@/database/repositories/diary-list-repository"
import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import type { ProjectTabProps } from "@/domain/project-tabs"
import { useListExtentQuery, type PagedRows } from "@/hooks/use-paged-rows"

const ESTIMATED_ROW_HEIGHT = 160

export function DiaryTab({ project: { id: projectId }, request }: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isPdfSheetOpen, setIsPdfSheetOpen] = useState(false)
  const rows: PagedRows<DiaryEntryDetails> = {
    queryKey: ["diaryRows", projectId],
    source: createDiaryRowSource(projectId),
  }
  const entryCount = useListExtentQuery(rows, request?.recordId).data?.rowCount ?? 0

  function openForm(): void {
    navigation.navigate("DiaryForm", { projectId })
  }

  const toolbar = (
    <ListToolbar
      summary={t("diary.entryCount", {
        count: entryCount,
      })}
      action={{
        icon: FileText,
        label: t("reports.diary.create"),
        onPress: () => setIsPdfSheetOpen(true),
      }}
    />
  )

  return (
    <>
      <PagedList
        rows={rows}
        estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
        targetRecordId={request?.recordId}
        header={entryCount > 0 ? toolbar : undefined}
        emptyState={
          <EmptyState
            icon={NotebookPen}
            title={t("diary.emptyTitle")}
            message={t("diary.emptyMessage")}
            actionVariant="secondary"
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
      <DiaryPdfSheet
        isOpen={isPdfSheetOpen}
        projectId={projectId}
        onClose={() => setIsPdfSheetOpen(false)}
      />
    </>
  )
}
