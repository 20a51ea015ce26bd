import { and, count, eq, getTableColumns, inArray, isNull, sql, type SQL, sum } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { listCompanyContacts } from "@/database/repositories/contact-repository"
import type { RowRange, RowSource } from "@/database/row-source"
import { companies, trades } from "@/database/schema/companies"
import { defects } from "@/database/schema/defects"
import { invoices } from "@/database/schema/finances"
import { isInList } from "@/database/sql-expressions"
import type { Company, Contact } from "@/domain/entities/company"
import { OPEN_DEFECT_STATUSES } from "@/domain/entities/defect"

export interface CompanySummary extends Company {
  tradeName: string | null
  contacts: Contact[]
  /** Negative when the company's open credit notes exceed its open invoices. */
  openCents: number
  openDefectCount: number
}

/** By trade, then by name. Companies without a trade come last. */
const COMPANY_ORDER = [
  isNull(companies.tradeId),
  trades.searchText,
  companies.tradeId,
  companies.nameSearchText,
  companies.id,
]

async function listCompanySummaries(
  executor: Executor,
  condition: SQL,
  { offset, limit }: RowRange,
): Promise<CompanySummary[]> {
  const companyRows = await executor
    .select({ ...getTableColumns(companies), tradeName: trades.name })
    .from(companies)
    .leftJoin(trades, eq(trades.id, companies.tradeId))
    .where(condition)
    .orderBy(...COMPANY_ORDER)
    .limit(limit)
    .offset(offset)
  const companyIds = companyRows.map((company) => company.id)

  const contacts = await listCompanyContacts(executor, companyIds)
  const invoiceTotals = await executor
    .select({ companyId: invoices.companyId, openCents: sum(invoices.openCents).mapWith(Number) })
    .from(invoices)
    .where(isInList(invoices.companyId, companyIds))
    .groupBy(invoices.companyId)
  const defectTotals = await executor
    .select({ companyId: defects.companyId, openDefectCount: count() })
    .from(defects)
    .where(
      and(isInList(defects.companyId, companyIds), inArray(defects.status, OPEN_DEFECT_STATUSES)),
    )
    .groupBy(defects.companyId)

  return companyRows.map((company) => {
    const isOfCompany = (row: { companyId: string | null }): boolean => row.companyId === company.id
    return {
      ...company,
      contacts: contacts.filter(isOfCompany),
      openCents: invoiceTotals.find(isOfCompany)?.openCents ?? 0,
      openDefectCount: defectTotals.find(isOfCompany)?.openDefectCount ?? 0,
    }
  })
}

export async function findCompanySummary(
  executor: Executor,
  companyId: string,
): Promise<CompanySummary | null> {
  const [summary] = await listCompanySummaries(executor, eq(companies.id, companyId), {
    offset: 0,
    limit: 1,
  })
  return summary ?? null
}

export function createCompanyRowSource(projectId: string): Required<RowSource<CompanySummary>> {
  const isInProject = eq(companies.projectId, projectId)
  return {
    countRows: async (executor) => executor.$count(companies, isInProject),
    listRows: (executor, range) => listCompanySummaries(executor, isInProject, range),
    async findRowIndex(executor, companyId) {
      const rowIndex = sql<number>`row_number() over (order by ${sql.join(COMPANY_ORDER, sql`, `)}) - 1`
      const numberedRows = executor
        .select({ id: companies.id, rowIndex: rowIndex.as("row_index") })
        .from(companies)
        .leftJoin(trades, eq(trades.id, companies.tradeId))
        .where(isInProject)
        .as("numbered_rows")
      const [row] = await executor.select().from(numberedRows).where(eq(numberedRows.id, companyId))
      return row?.rowIndex ?? null
    },
  }
}
