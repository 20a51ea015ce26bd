import { useNavigation } from "@react-navigation/native"
import CalendarRange from "lucide-react-native/icons/calendar-range"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PagedList } from "@/components/query/paged-list"
import { QueryBoundary } from "@/components/query/query-boundary"
import { PhaseListRow } from "@/components/schedule/phase-list-row"
import { ScheduleChartSection } from "@/components/schedule/schedule-chart-section"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { SectionHeading } from "@/components/ui/section-heading"
import { Separator } from "@/components/ui/separator"
import { createPhaseRowSource } from "@/database/repositories/schedule-list-repository"
import type { ProjectTabProps } from "@/domain/project-tabs"
import { useScheduleSummaryQuery } from "@/hooks/schedule/use-schedule-queries"
import { useFormatters } from "@/hooks/use-formatters"

const ESTIMATED_ROW_HEIGHT = 92

export function ScheduleTab({
  project: { id: projectId },
  request,
}: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatNumber } = useFormatters()
  const summaryQuery = useScheduleSummaryQuery(projectId, request?.recordId)

  function openForm(phaseId?: string): void {
    navigation.navigate("PhaseForm", { projectId, phaseId })
  }

  return (
    <>
      <QueryBoundary query={summaryQuery}>
        {(summary) => (
          <PagedList
            rows={{ queryKey: ["phaseRows", projectId], source: createPhaseRowSource(projectId) }}
            estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
            header={
              summary === null ? undefined : (
                <>
                  <ScheduleChartSection
                    projectId={projectId}
                    summary={summary}
                    onOpenPhase={openForm}
                  />
                  <SectionHeading
                    title={t("schedule.phases")}
                    detail={formatNumber(summary.phaseCount)}
                    className="px-4 pt-6 pb-1"
                  />
                </>
              )
            }
            emptyState={
              <EmptyState
                icon={CalendarRange}
                title={t("schedule.emptyTitle")}
                message={t("schedule.emptyMessage")}
                actionVariant="secondary"
                action={{ label: t("schedule.add"), onPress: () => openForm() }}
              />
            }
            renderRow={({ row: phase }) => (
              <>
                <PhaseListRow phase={phase} onPress={() => openForm(phase.id)} />
                <Separator className="ml-4" />
              </>
            )}
          />
        )}
      </QueryBoundary>
      <FloatingButton label={t("schedule.newTitle")} onPress={() => openForm()} />
    </>
  )
}
