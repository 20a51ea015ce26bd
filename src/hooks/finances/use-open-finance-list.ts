import {
  DEFAULT_FINANCE_FILTER,
  serializeFinanceFilter,
  type FinanceFilter,
} from "@/domain/finances/finance-filter"
import { useOpenProjectTab } from "@/hooks/projects/use-open-project-tab"

/** Returns a function that shows the project's Finances tab with a filter. */
export function useOpenFinanceList(projectId: string): (filter: Partial<FinanceFilter>) => void {
  const openProjectTab = useOpenProjectTab()
  return (filter) =>
    openProjectTab(projectId, {
      tab: "finances",
      filter: serializeFinanceFilter({ ...DEFAULT_FINANCE_FILTER, ...filter }),
    })
}
