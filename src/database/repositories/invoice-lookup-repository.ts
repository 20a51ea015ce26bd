import { and, desc, eq, isNull, ne, or, sql } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { listOptionRows, type OptionRequest } from "@/database/option-rows"
import { getBilledInvoices } from "@/database/repositories/billing-series-repository"
import {
  findInvoice,
  type InvoiceWithCreditNotes,
} from "@/database/repositories/calculated-invoice-repository"
import { findCompany } from "@/database/repositories/company-repository"
import { findTrade } from "@/database/repositories/trade-repository"
import { companies } from "@/database/schema/companies"
import { invoices } from "@/database/schema/finances"
import type { Invoice } from "@/domain/entities/invoice"
import type { CalculatedInvoice } from "@/domain/finances/calculated-invoice"
import { isInvoiceOutdated, type SeriesInvoice } from "@/domain/finances/cumulative-billing"

export interface InvoiceWithRelations extends InvoiceWithCreditNotes {
  companyName: string | null
  tradeName: string | null
  creditedInvoice: CalculatedInvoice | null
  /** The earlier invoices that a cumulative net includes. */
  billedInvoices: SeriesInvoice[]
  /** The invoice is cumulative, and an earlier one has changed. */
  isOutdated: boolean
}

export async function findInvoiceWithRelations(
  executor: Executor,
  invoiceId: string,
): Promise<InvoiceWithRelations | null> {
  const invoice = await findInvoice(executor, invoiceId)
  if (invoice === null) return null

  const { companyId, tradeId, creditedInvoiceId } = invoice
  const company = companyId === null ? null : await findCompany(executor, companyId)
  const trade = tradeId === null ? null : await findTrade(executor, tradeId)
  const billedInvoices = await getBilledInvoices(executor, invoiceId, invoice)
  return {
    ...invoice,
    companyName: company?.name ?? null,
    tradeName: trade?.name ?? null,
    creditedInvoice:
      creditedInvoiceId === null ? null : await findInvoice(executor, creditedInvoiceId),
    billedInvoices,
    isOutdated: isInvoiceOutdated(invoice, billedInvoices, invoice.creditNotes),
  }
}

/** Returns the date of another invoice with the same number, ignoring case, unless their companies differ. */
export async function findDuplicateInvoiceDate(
  executor: Executor,
  invoiceId: string | null,
  { projectId, companyId, number }: Pick<Invoice, "projectId" | "companyId" | "number">,
): Promise<string | null> {
  const [duplicate] = await executor
    .select({ invoiceDate: invoices.invoiceDate })
    .from(invoices)
    .where(
      and(
        eq(invoices.projectId, projectId),
        sql`${invoices.number} = ${number} collate nocase`,
        companyId === null
          ? undefined
          : or(eq(invoices.companyId, companyId), isNull(invoices.companyId)),
        sql`${invoices.id} is not ${invoiceId}`,
      ),
    )
    .limit(1)
  return duplicate?.invoiceDate ?? null
}

export interface CreditableInvoice extends Pick<
  Invoice,
  "id" | "kind" | "number" | "companyId" | "tradeId"
> {
  companyName: string | null
  grossCents: number
  paidCents: number
  openCents: number
}

/**
 * Returns the invoices that a credit note can be linked to, newest first: those of its company when
 * it has one, and the invoice that it is linked to now.
 */
export function listCreditableInvoices(
  executor: Executor,
  creditNoteId: string | null,
  creditNote: Pick<Invoice, "projectId" | "companyId" | "creditedInvoiceId">,
  request: OptionRequest,
): Promise<CreditableInvoice[]> {
  const { projectId, companyId, creditedInvoiceId } = creditNote
  const isLinked = sql`${invoices.id} is ${creditedInvoiceId}`
  const isCreditable = and(
    eq(invoices.projectId, projectId),
    ne(invoices.kind, "credit_note"),
    sql`${invoices.id} is not ${creditNoteId}`,
    companyId === null ? undefined : or(eq(invoices.companyId, companyId), isLinked),
  )
  return listOptionRows(request, {
    id: invoices.id,
    searchTextColumns: [invoices.searchText, companies.nameSearchText],
    selectRows: (condition, limit) =>
      executor
        .select({
          id: invoices.id,
          kind: invoices.kind,
          number: invoices.number,
          companyId: invoices.companyId,
          tradeId: invoices.tradeId,
          companyName: companies.name,
          grossCents: invoices.grossCents,
          paidCents: invoices.paidCents,
          openCents: invoices.openCents,
        })
        .from(invoices)
        .leftJoin(companies, eq(companies.id, invoices.companyId))
        .where(and(isCreditable, condition))
        .orderBy(desc(invoices.invoiceDate), desc(invoices.createdAt))
        .limit(limit),
  })
}
