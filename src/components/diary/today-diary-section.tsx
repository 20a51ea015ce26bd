import { useNavigation } from "@react-navigation/native"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DiaryEntryRow } from "@/components/diary/diary-entry-row"
import { QueryBoundary } from "@/components/query/query-boundary"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { Project } from "@/domain/entities/project"
import { useLastDiaryEntryQuery } from "@/hooks/diary/use-diary-queries"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

export interface TodayDiarySectionProps {
  project: Project
}

export function TodayDiarySection({ project }: TodayDiarySectionProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const navigation = useNavigation()
  const today = useToday()
  const lastEntryQuery = useLastDiaryEntryQuery(project.id, today)

  return (
    <QueryBoundary query={lastEntryQuery} hasSpinner={false}>
      {(lastEntry) => (
        <ListSection title={t("diary.todayTitle")}>
          {lastEntry?.date === today ? (
            <DiaryEntryRow entry={lastEntry} />
          ) : (
            <ListRow
              icon={NotebookPen}
              label={t("diary.writeToday")}
              sublabel={lastEntry && t("diary.lastEntry", { date: formatDate(lastEntry.date) })}
              onPress={() => navigation.navigate("DiaryForm", { projectId: project.id })}
            />
          )}
        </ListSection>
      )}
    </QueryBoundary>
  )
}
