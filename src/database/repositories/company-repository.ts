import { and, eq, isNull, notExists } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { companies } from "@/database/schema/companies"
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

/** Creates the company when `companyId` is null. Returns its id. */
export async function saveCompany(
  { executor, createUuid }: Transaction,
  companyId: string | null,
  input: CompanyInput,
): Promise<string> {
  const columns = {
    ...input,
    nameSearchText: buildRecordSearchText("companyName", input),
    searchText: buildRecordSearchText("company", input),
  }
  if (companyId !== null) {
    await executor.update(companies).set(columns).where(eq(companies.id, companyId))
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
export async function deleteCompany({ executor }: Transaction, companyId: string): Promise<void> {
  await executor.delete(companies).where(eq(companies.id, companyId))
}
