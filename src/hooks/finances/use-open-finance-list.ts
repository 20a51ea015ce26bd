import type { FinanceFilter } from "@/domain/finances/finance-filter"
import { useOpenProjectTab } from "@/hooks/projects/use-open-project-tab"

/** Returns a function that shows the project's Finances tab with a filter. */
export function useOpenFinanceList(projectId: string): (filter: Partial<FinanceFilter>) => void {
  const openProjectTab = useOpenProjectTab()
  return (financeFilter) => openProjectTab(projectId, { tab: "finances", financeFilter })
}
