import { and, desc, eq, inArray, isNotNull, lte, ne, sql, type SQL } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { INVOICE_ORDER } from "@/database/repositories/calculated-invoice-repository"
import { invoices } from "@/database/schema/finances"
import type { Invoice } from "@/domain/entities/invoice"
import {
  isInvoiceCancelled,
  listBilledInvoices,
  listOutdatedInvoices,
  type SeriesInvoice,
} from "@/domain/finances/cumulative-billing"
import { groupByKey } from "@/domain/group-by-key"

type SeriesFields = Pick<Invoice, "projectId" | "companyId" | "tradeId" | "invoiceDate">

/** A credit note's stored gross is negative. */
const CREDITED_CENTS = sql<number>`(
  select coalesce(-sum(credit_note.gross_cents), 0) from ${invoices} as credit_note
  where credit_note.credited_invoice_id = ${invoices}.id and credit_note.billing_series_id is null
)`

/**
 * Returns the series that the invoice is saved into, or null when it starts one. It stays in its own
 * series while its company and trade are unchanged, and otherwise continues their latest series.
 */
export async function findBillingSeriesId(
  executor: Executor,
  invoiceId: string | null,
  { projectId, companyId, tradeId }: SeriesFields,
): Promise<string | null> {
  const isSameInvoice = sql`${invoices.id} is ${invoiceId}`
  const [row] = await executor
    .select({ billingSeriesId: invoices.billingSeriesId })
    .from(invoices)
    .where(
      and(
        eq(invoices.projectId, projectId),
        sql`${invoices.companyId} is ${companyId}`,
        sql`${invoices.tradeId} is ${tradeId}`,
        isNotNull(invoices.billingSeriesId),
      ),
    )
    .orderBy(...[isSameInvoice, ...INVOICE_ORDER].map(desc))
    .limit(1)
  return row?.billingSeriesId ?? null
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
): Promise<(SeriesInvoice & Pick<Invoice, "billingSeriesId">)[]> {
  const rows = await executor
    .select({
      id: invoices.id,
      billingSeriesId: invoices.billingSeriesId,
      kind: invoices.kind,
      isFinalCredit: invoices.isFinalCredit,
      number: invoices.number,
      cumulativeNetCents: invoices.cumulativeNetCents,
      totalNetCents: invoices.totalNetCents,
      grossCents: invoices.grossCents,
      creditedCents: CREDITED_CENTS,
    })
    .from(invoices)
    .where(condition)
    .orderBy(...INVOICE_ORDER)
  return rows.filter((row) => !isInvoiceCancelled(row.grossCents, row.creditedCents))
}

/** Returns the invoices that are subtracted from the cumulative net of an invoice with `fields`. */
export async function getBilledInvoices(
  executor: Executor,
  invoiceId: string | null,
  fields: SeriesFields,
): Promise<SeriesInvoice[]> {
  const billingSeriesId = await findBillingSeriesId(executor, invoiceId, fields)
  if (billingSeriesId === null) return []

  const condition = and(
    eq(invoices.billingSeriesId, billingSeriesId),
    isEarlierInvoice(invoiceId, fields.invoiceDate),
  )
  return listBilledInvoices(await selectSeriesInvoices(executor, condition))
}

/** `condition` must select whole series. */
async function selectOutdatedInvoices(
  executor: Executor,
  condition: SQL | undefined,
): Promise<SeriesInvoice[]> {
  const rows = await selectSeriesInvoices(executor, condition)
  return [...groupByKey(rows, (row) => row.billingSeriesId).values()].flatMap(listOutdatedInvoices)
}

/** Returns the ids of the invoices that need recalculating, in the series of `shownInvoices`. */
export async function getOutdatedInvoiceIds(
  executor: Executor,
  shownInvoices: Pick<Invoice, "billingSeriesId">[],
): Promise<Set<string>> {
  const seriesIds = new Set(shownInvoices.flatMap((invoice) => invoice.billingSeriesId ?? []))
  const rows = await selectOutdatedInvoices(
    executor,
    inArray(invoices.billingSeriesId, [...seriesIds]),
  )
  return new Set(rows.map((row) => row.id))
}

export function listProjectOutdatedInvoices(
  executor: Executor,
  projectId: string,
): Promise<SeriesInvoice[]> {
  return selectOutdatedInvoices(
    executor,
    and(eq(invoices.projectId, projectId), isNotNull(invoices.billingSeriesId)),
  )
}
