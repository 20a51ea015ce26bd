import { useNavigation } from "@react-navigation/native"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DayHeading } from "@/components/diary/day-heading"
import { DiaryEntryRow } from "@/components/diary/diary-entry-row"
import { PagedList } from "@/components/query/paged-list"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { Separator } from "@/components/ui/separator"
import { createDiaryRowSource } from "@/database/repositories/diary-list-repository"
import type { ProjectTabProps } from "@/domain/project-tabs"

const ESTIMATED_ROW_HEIGHT = 160

export function DiaryTab({ project: { id: projectId }, request }: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function openForm(): void {
    navigation.navigate("DiaryForm", { projectId })
  }

  return (
    <>
      <PagedList
        rows={{ queryKey: ["diaryRows", projectId], source: createDiaryRowSource(projectId) }}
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
