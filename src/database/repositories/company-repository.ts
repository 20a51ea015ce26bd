import { and, eq, getTableColumns, isNull, notExists } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { listOptionRows, type OptionRequest } from "@/database/option-rows"
import { appendDefectEvent } from "@/database/repositories/defect-event-repository"
import { updateAttendanceNames } from "@/database/repositories/diary-repository"
import { companies, trades } from "@/database/schema/companies"
import { defects } from "@/database/schema/defects"
import { invoices } from "@/database/schema/finances"
import { schedulePhases } from "@/database/schema/schedule"
import type { Company } from "@/domain/entities/company"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

export type CompanyInput = Omit<Company, "id">

export async function findCompany(executor: Executor, companyId: string): Promise<Company | null> {
  const [company] = await executor.select().from(companies).where(eq(companies.id, companyId))
  return company ?? null
}

/** Returns the project's companies by name, ignoring case and accents. */
export async function listCompanies(executor: Executor, projectId: string): Promise<Company[]> {
  return executor
    .select()
    .from(companies)
    .where(eq(companies.projectId, projectId))
    .orderBy(companies.nameSearchText)
}

export function listCompanyOptions(
  executor: Executor,
  projectId: string,
  request: OptionRequest,
): Promise<Company[]> {
  return listOptionRows(request, {
    id: companies.id,
    searchTextColumns: [companies.nameSearchText, trades.searchText],
    selectRows: (condition, limit) =>
      executor
        .select(getTableColumns(companies))
        .from(companies)
        .leftJoin(trades, eq(trades.id, companies.tradeId))
        .where(and(eq(companies.projectId, projectId), condition))
        .orderBy(companies.nameSearchText)
        .limit(limit),
  })
}

/** Creates the company when `companyId` is null. Returns its id. */
export async function saveCompany(
  transaction: Transaction,
  companyId: string | null,
  input: CompanyInput,
): Promise<string> {
  const { executor, createUuid } = transaction
  const columns = {
    ...input,
    nameSearchText: buildRecordSearchText("companyName", input),
    searchText: buildRecordSearchText("company", input),
  }
  if (companyId !== null) {
    await executor.update(companies).set(columns).where(eq(companies.id, companyId))
    await updateAttendanceNames(transaction, companyId, input.name)
    return companyId
  }
  const id = createUuid()
  await executor.insert(companies).values({ ...columns, id })
  return id
}

/**
 * Gives a company without a trade, such as one created in a picker, the trade of its first invoice,
 * defect or phase. Call it before saving that record.
 */
export async function assignFirstRecordTrade(
  { executor }: Transaction,
  { companyId, tradeId }: { companyId: string | null; tradeId: string | null },
): Promise<void> {
  if (companyId === null || tradeId === null) return
  const hasNoRecords = [invoices, defects, schedulePhases].map((table) =>
    notExists(executor.select({ id: table.id }).from(table).where(eq(table.companyId, companyId))),
  )
  await executor
    .update(companies)
    .set({ tradeId })
    .where(and(eq(companies.id, companyId), isNull(companies.tradeId), ...hasNoRecords))
}

/** Deletes the company's contacts too. Its invoices, defects and phases remain, without a company. */
export async function deleteCompany(transaction: Transaction, companyId: string): Promise<void> {
  const { executor } = transaction
  const assignedDefects = await executor
    .select({ id: defects.id, companyName: companies.name })
    .from(defects)
    .innerJoin(companies, eq(companies.id, defects.companyId))
    .where(eq(companies.id, companyId))
  for (const { id, companyName } of assignedDefects) {
    await appendDefectEvent(transaction, id, { kind: "company", fromValue: companyName })
  }
  await executor.delete(companies).where(eq(companies.id, companyId))
}
