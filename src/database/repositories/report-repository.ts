import { and, eq, isNull } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { getOutdatedInvoiceIds } from "@/database/repositories/billing-series-repository"
import {
  listMonthlySpending,
  listTradeBudgetUsages,
} from "@/database/repositories/budget-repository"
import { listProjectInvoices } from "@/database/repositories/calculated-invoice-repository"
import { listCompanies } from "@/database/repositories/company-repository"
import { listProjectContacts } from "@/database/repositories/contact-repository"
import { listDefectDetails } from "@/database/repositories/defect-details-repository"
import { listDiaryEntries } from "@/database/repositories/diary-list-repository"
import { getProjectTotals } from "@/database/repositories/project-totals-repository"
import { createPhaseRowSource } from "@/database/repositories/schedule-list-repository"
import { listTrades } from "@/database/repositories/trade-repository"
import { attachments } from "@/database/schema/attachments"
import { costItems } from "@/database/schema/finances"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import type { Attachment } from "@/domain/entities/attachment"
import { groupByKey } from "@/domain/group-by-key"
import type { FinanceRecords } from "@/domain/reports/finance-records"
import type {
  CompanyRecord,
  PhaseRecord,
  ProjectReportData,
} from "@/domain/reports/project-report-data"

function indexById<Row extends { id: string }>(rows: Row[]): Map<string | null, Row> {
  return new Map(rows.map((row) => [row.id, row]))
}

export async function getFinanceRecords(
  executor: Executor,
  projectId: string,
): Promise<FinanceRecords> {
  const tradesById = indexById(await listTrades(executor, projectId))
  const companiesById = indexById(await listCompanies(executor, projectId))
  const invoiceRows = await listProjectInvoices(executor, projectId)
  const invoicesById = indexById(invoiceRows)
  const outdatedIds = await getOutdatedInvoiceIds(executor, invoiceRows)
  const costItemRows = await executor
    .select()
    .from(costItems)
    .where(eq(costItems.projectId, projectId))
    .orderBy(costItems.date, costItems.createdAt)

  return {
    invoices: invoiceRows.map((invoice) => ({
      ...invoice,
      companyName: companiesById.get(invoice.companyId)?.name ?? null,
      tradeName: tradesById.get(invoice.tradeId)?.name ?? null,
      creditedInvoiceNumber: invoicesById.get(invoice.creditedInvoiceId)?.number ?? null,
      isOutdated: outdatedIds.has(invoice.id),
    })),
    costItems: costItemRows.map((costItem) => ({
      ...costItem,
      tradeName: tradesById.get(costItem.tradeId)?.name ?? null,
    })),
  }
}

async function listPhaseRecords(executor: Executor, projectId: string): Promise<PhaseRecord[]> {
  const rowSource = createPhaseRowSource(projectId)
  return rowSource.listRows(executor, { offset: 0, limit: await rowSource.countRows(executor) })
}

async function listCompanyRecords(executor: Executor, projectId: string): Promise<CompanyRecord[]> {
  const tradesById = indexById(await listTrades(executor, projectId))
  const contacts = await listProjectContacts(executor, projectId)
  const contactsByCompanyId = groupByKey(contacts, (contact) => contact.companyId)
  return (await listCompanies(executor, projectId)).map((company) => ({
    ...company,
    tradeName: tradesById.get(company.tradeId)?.name ?? null,
    contacts: contactsByCompanyId.get(company.id) ?? [],
  }))
}

async function listStandalonePhotos(executor: Executor, projectId: string): Promise<Attachment[]> {
  const isStandalonePhoto = and(
    eq(attachments.projectId, projectId),
    eq(attachments.ownerType, "project"),
    eq(attachments.kind, "photo"),
    isNull(attachments.draftKey),
  )
  return executor.select().from(attachments).where(isStandalonePhoto).orderBy(attachments.sortIndex)
}

export async function getProjectReportData(
  executor: Executor,
  projectId: string,
  today: string,
): Promise<ProjectReportData> {
  return {
    ...(await getFinanceRecords(executor, projectId)),
    totals: await getProjectTotals(executor, projectId, today),
    budgetUsages: await listTradeBudgetUsages(executor, projectId),
    monthlySpending: await listMonthlySpending(executor, projectId),
    defects: await listDefectDetails(executor, { projectId, filter: EMPTY_DEFECT_FILTER, today }),
    diaryEntries: await listDiaryEntries(executor, projectId),
    phases: await listPhaseRecords(executor, projectId),
    companies: await listCompanyRecords(executor, projectId),
    standalonePhotos: await listStandalonePhotos(executor, projectId),
  }
}
