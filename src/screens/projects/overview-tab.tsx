import type { ReactElement } from "react"
import { ScrollView, View } from "react-native"

import { CaptureButton } from "@/components/capture/capture-button"
import { OverdueDefectsSection } from "@/components/defects/overdue-defects-section"
import { TodayDiarySection } from "@/components/diary/today-diary-section"
import { BudgetOverviewSection } from "@/components/finances/budget-overview-section"
import { FinanceOverviewSection } from "@/components/finances/finance-overview-section"
import { ProjectFactsSection } from "@/components/projects/project-facts-section"
import { UpcomingPhasesSection } from "@/components/schedule/upcoming-phases-section"
import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-button"
import type { ProjectTabProps } from "@/domain/project-tabs"
import { useFinanceTotalsQuery } from "@/hooks/finances/use-finance-queries"

export function OverviewTab({ project }: ProjectTabProps): ReactElement {
  // The project facts need no query, and would otherwise appear at the top first.
  const totalsQuery = useFinanceTotalsQuery(project.id)
  return (
    <>
      <ScrollView contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
        <View className="gap-6 px-4 pt-4">
          <FinanceOverviewSection project={project} />
          <OverdueDefectsSection project={project} />
          <TodayDiarySection project={project} />
          <UpcomingPhasesSection project={project} />
          <BudgetOverviewSection project={project} />
          {!totalsQuery.isPending && <ProjectFactsSection project={project} />}
        </View>
      </ScrollView>
      <CaptureButton project={project} />
    </>
  )
}
