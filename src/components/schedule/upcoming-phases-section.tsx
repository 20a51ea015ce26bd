import CalendarRange from "lucide-react-native/icons/calendar-range"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { QueryBoundary } from "@/components/query/query-boundary"
import { PhaseListRow } from "@/components/schedule/phase-list-row"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { Project } from "@/domain/entities/project"
import { useOpenProjectTab } from "@/hooks/projects/use-open-project-tab"
import { useUpcomingPhasesQuery } from "@/hooks/schedule/use-schedule-queries"

export interface UpcomingPhasesSectionProps {
  project: Project
}

export function UpcomingPhasesSection({ project }: UpcomingPhasesSectionProps): ReactElement {
  const { t } = useTranslation()
  const openProjectTab = useOpenProjectTab()
  const phasesQuery = useUpcomingPhasesQuery(project.id)

  function openSchedule(phaseId?: string): void {
    openProjectTab(project.id, { tab: "schedule", recordId: phaseId })
  }

  return (
    <QueryBoundary query={phasesQuery} hasSpinner={false}>
      {(phases) => (
        <ListSection title={t("schedule.upcomingTitle")}>
          {phases.map((phase) => (
            <PhaseListRow key={phase.id} phase={phase} onPress={() => openSchedule(phase.id)} />
          ))}
          {phases.length === 0 && (
            <ListRow
              icon={CalendarRange}
              label={t("schedule.noUpcomingPhases")}
              onPress={() => openSchedule()}
            />
          )}
        </ListSection>
      )}
    </QueryBoundary>
  )
}
