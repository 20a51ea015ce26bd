import type { ReactElement } from "react"

import { BudgetList } from "@/components/finances/overview/budget-list"
import { SpendingChart } from "@/components/finances/overview/spending-chart"
import { QueryBoundary } from "@/components/query/query-boundary"
import type { Project } from "@/domain/entities/project"
import {
  useMonthlySpendingQuery,
  useTradeBudgetUsagesQuery,
} from "@/hooks/finances/use-finance-queries"

export interface BudgetOverviewSectionProps {
  project: Project
}

export function BudgetOverviewSection({ project }: BudgetOverviewSectionProps): ReactElement {
  const usagesQuery = useTradeBudgetUsagesQuery(project.id)
  const spendingQuery = useMonthlySpendingQuery(project.id)
  return (
    <>
      <QueryBoundary query={usagesQuery} hasSpinner={false}>
        {(usages) => <BudgetList project={project} usages={usages} />}
      </QueryBoundary>
      <QueryBoundary query={spendingQuery} hasSpinner={false}>
        {(series) => <SpendingChart series={series} currency={project.currency} />}
      </QueryBoundary>
    </>
  )
}
