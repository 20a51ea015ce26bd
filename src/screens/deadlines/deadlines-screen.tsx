import { useNavigation } from "@react-navigation/native"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DeadlineRow } from "@/components/deadlines/deadline-row"
import { PagedList } from "@/components/query/paged-list"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { createDeadlineRowSource } from "@/database/repositories/deadline-repository"
import { useToday } from "@/hooks/use-today"

export function DeadlinesScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()

  return (
    <Screen>
      <ScreenHeader title={t("deadlines.title")} onBack={() => navigation.goBack()} />
      <PagedList
        rows={{ queryKey: ["deadlineRows", today], source: createDeadlineRowSource(today) }}
        estimatedRowHeight={92}
        renderRow={({ row, previousRow }) => (
          <DeadlineRow deadline={row} previousDeadline={previousRow} />
        )}
        emptyState={
          <EmptyState
            icon={CalendarCheck}
            title={t("deadlines.emptyTitle")}
            message={t("deadlines.emptyMessage")}
          />
        }
      />
    </Screen>
  )
}
