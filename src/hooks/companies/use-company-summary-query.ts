import type { UseQueryResult } from "@tanstack/react-query"

import {
  type CompanySummary,
  findCompanySummary,
} from "@/database/repositories/company-list-repository"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export function useCompanySummaryQuery(companyId: string): UseQueryResult<CompanySummary | null> {
  return useDatabaseQuery(["companySummary", companyId], (executor) =>
    findCompanySummary(executor, companyId),
  )
}
