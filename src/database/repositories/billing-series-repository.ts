import { and, eq, lte, ne, or, sql, type SQL } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { INVOICE_ORDER } from "@/database/repositories/calculated-invoice-repository"
import { invoices } from "@/database/schema/finances"
import type { Invoice } from "@/domain/entities/invoice"
import {
  listBilledInvoices,
  listOutdatedInvoiceIds,
  type SeriesInvoice,
} from "@/domain/finances/cumulative-billing"
import { groupByKey } from "@/domain/group-by-key"

type SeriesKey = Pick<Invoice, "projectId" | "companyId" | "tradeId">
export type SeriesPosition = SeriesKey & Pick<Invoice, "invoiceDate">

/** Invoices without a company or trade form a series too, hence `is` instead of `=`. */
function isInSeries({ projectId, companyId, tradeId }: SeriesKey): SQL {
  return sql`(
    ${eq(invoices.projectId, projectId)}
    and ${invoices.companyId} is ${companyId}
    and ${invoices.tradeId} is ${tradeId}
    and ${invoices.kind} <> 'standard'
    and (${invoices.kind} <> 'credit_note' or ${invoices.cumulativeNetCents} is not null)
  )`
}

/** A saved invoice keeps its order of entry, and a new one follows all others of its date. */
function isEarlierInvoice(invoiceId: string | null, invoiceDate: string): SQL {
  if (invoiceId === null) return lte(invoices.invoiceDate, invoiceDate)
  return sql`${ne(invoices.id, invoiceId)} and (${sql.join(INVOICE_ORDER, sql`, `)}) < (
    select ${invoiceDate}, saved.created_at, saved.rowid
    from ${invoices} as saved where saved.id = ${invoiceId}
  )`
}

async function selectSeriesInvoices(
  executor: Executor,
  condition: SQL | undefined,
): Promise<(SeriesInvoice & Omit<SeriesKey, "projectId">)[]> {
  return executor
    .select({
      id: invoices.id,
      companyId: invoices.companyId,
      tradeId: invoices.tradeId,
      kind: invoices.kind,
      number: invoices.number,
      cumulativeNetCents: invoices.cumulativeNetCents,
      totalNetCents: invoices.totalNetCents,
    })
    .from(invoices)
    .where(condition)
    .orderBy(...INVOICE_ORDER)
}

/** Returns the invoices that are subtracted from a cumulative net at `position`. */
export async function getBilledInvoices(
  executor: Executor,
  invoiceId: string | null,
  position: SeriesPosition,
): Promise<SeriesInvoice[]> {
  const condition = and(isInSeries(position), isEarlierInvoice(invoiceId, position.invoiceDate))
  return listBilledInvoices(await selectSeriesInvoices(executor, condition))
}

/** Returns the ids of the invoices that need recalculating, in the series of the given invoices. */
export async function getOutdatedInvoiceIds(
  executor: Executor,
  shownInvoices: (SeriesKey & Pick<Invoice, "cumulativeNetCents">)[],
): Promise<Set<string>> {
  const cumulativeInvoices = shownInvoices.filter((row) => row.cumulativeNetCents !== null)
  if (cumulativeInvoices.length === 0) return new Set()

  const rows = await selectSeriesInvoices(executor, or(...cumulativeInvoices.map(isInSeries)))
  const seriesByKey = groupByKey(rows, (row) => `${row.companyId}:${row.tradeId}`)
  return new Set([...seriesByKey.values()].flatMap(listOutdatedInvoiceIds))
}
