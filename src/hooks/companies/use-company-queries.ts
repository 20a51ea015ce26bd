import type { UseQueryResult } from "@tanstack/react-query"

import {
  findCompanySummary,
  type CompanySummary,
} from "@/database/repositories/company-list-repository"
import { listCompanies } from "@/database/repositories/company-repository"
import {
  listProjectContacts,
  type ContactWithCompany,
} from "@/database/repositories/contact-repository"
import { listTrades } from "@/database/repositories/trade-repository"
import type { Company } from "@/domain/entities/company"
import type { Trade } from "@/domain/entities/trade"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export function useTradesQuery(projectId: string): UseQueryResult<Trade[]> {
  return useDatabaseQuery(["trades", projectId], (executor) => listTrades(executor, projectId))
}

export function useCompaniesQuery(projectId: string): UseQueryResult<Company[]> {
  return useDatabaseQuery(["companies", projectId], (executor) =>
    listCompanies(executor, projectId),
  )
}

export function useCompanySummaryQuery(companyId: string): UseQueryResult<CompanySummary | null> {
  return useDatabaseQuery(["companySummary", companyId], (executor) =>
    findCompanySummary(executor, companyId),
  )
}

export function useContactsQuery(projectId: string): UseQueryResult<ContactWithCompany[]> {
  return useDatabaseQuery(["contacts", projectId], (executor) =>
    listProjectContacts(executor, projectId),
  )
}
