import type { UseQueryResult } from "@tanstack/react-query"

import {
  findCompanySummary,
  type CompanySummary,
} from "@/database/repositories/company-list-repository"
import { listCompanyOptions } from "@/database/repositories/company-repository"
import {
  listContactOptions,
  type ContactWithCompany,
} from "@/database/repositories/contact-repository"
import { listTrades } from "@/database/repositories/trade-repository"
import type { Company } from "@/domain/entities/company"
import type { Trade } from "@/domain/entities/trade"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useOptionRows, type OptionRows } from "@/hooks/use-option-rows"

export function useTradesQuery(projectId: string): UseQueryResult<Trade[]> {
  return useDatabaseQuery(["trades", projectId], (executor) => listTrades(executor, projectId))
}

export function useCompanyOptions(
  projectId: string,
  selectedId: string | null,
): OptionRows<Company> {
  return useOptionRows(["companyRows", projectId], selectedId, (executor, request) =>
    listCompanyOptions(executor, projectId, request),
  )
}

export function useCompanySummaryQuery(companyId: string): UseQueryResult<CompanySummary | null> {
  return useDatabaseQuery(["companySummary", companyId], (executor) =>
    findCompanySummary(executor, companyId),
  )
}

export function useContactOptions(
  projectId: string,
  companyId: string | null,
  selectedId: string | null,
): OptionRows<ContactWithCompany> {
  return useOptionRows(["contactRows", projectId, companyId], selectedId, (executor, request) =>
    listContactOptions(executor, { projectId, companyId }, request),
  )
}
