import type { UseQueryResult } from "@tanstack/react-query"

import { listCompanies } from "@/database/repositories/company-repository"
import type { Company } from "@/domain/entities/company"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export function useCompaniesQuery(projectId: string): UseQueryResult<Company[]> {
  return useDatabaseQuery(["companies", projectId], (executor) =>
    listCompanies(executor, projectId),
  )
}
