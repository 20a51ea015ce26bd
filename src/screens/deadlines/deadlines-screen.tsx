import { useNavigation } from "@react-navigation/native"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DeadlineRow } from "@/components/deadlines/deadline-row"
import { PagedList } from "@/components/query/paged-list"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterCapsules } from "@/components/ui/filter-capsules"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { createDeadlineRowSource } from "@/database/repositories/deadline-repository"
import {
  DEADLINE_PERIODS,
  getDeadlineFilterRange,
  type DeadlinePeriod,
} from "@/domain/deadlines/deadline"
import { useToday } from "@/hooks/use-today"

export function DeadlinesScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const [filter, setFilter] = useState<DeadlinePeriod | "all">("all")

  return (
    <Screen>
      <ScreenHeader title={t("deadlines.title")} onBack={() => navigation.goBack()} />
      <FilterCapsules
        options={[
          { value: "all", label: t("common.all") },
          ...DEADLINE_PERIODS.map((value) => ({ value, label: t(`deadlines.periods.${value}`) })),
        ]}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        rows={{
          queryKey: ["deadlineRows", today, filter],
          source: createDeadlineRowSource(today, getDeadlineFilterRange(filter, today)),
        }}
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
