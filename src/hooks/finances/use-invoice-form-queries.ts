import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"
import { useMemo } from "react"
import type { z } from "zod"

import type { Executor } from "@/database/database"
import { getBilledInvoices } from "@/database/repositories/billing-series-repository"
import { getSaveContext } from "@/database/repositories/calculated-invoice-repository"
import {
  findDuplicateInvoiceDate,
  listCreditableInvoices,
  type CreditableInvoice,
} from "@/database/repositories/invoice-lookup-repository"
import type { Invoice } from "@/domain/entities/invoice"
import {
  createInvoiceFormSchema,
  type InvoiceFormContext,
} from "@/domain/finances/invoice-form-schema"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useFormatters } from "@/hooks/use-formatters"
import { useOptionRows, type OptionRows } from "@/hooks/use-option-rows"
import { useServiceContext } from "@/hooks/use-service-context"

/** The form values that select other records. */
interface InvoiceReferences extends Pick<
  Invoice,
  "projectId" | "companyId" | "tradeId" | "invoiceDate" | "creditedInvoiceId"
> {
  needsBilledInvoices: boolean
}

function pickReferences(projectId: string, values: InvoiceFormValues): InvoiceReferences {
  return {
    projectId,
    companyId: values.companyId || null,
    tradeId: values.tradeId || null,
    invoiceDate: values.invoiceDate,
    creditedInvoiceId: values.creditedInvoiceId || null,
    needsBilledInvoices: values.amountMode === "cumulative" || values.kind === "credit_note",
  }
}

async function loadFormContext(
  executor: Executor,
  invoiceId: string | null,
  references: InvoiceReferences,
): Promise<InvoiceFormContext> {
  const { projectId, needsBilledInvoices } = references
  return {
    ...(await getSaveContext(executor, invoiceId, references)),
    projectId,
    billedInvoices: needsBilledInvoices
      ? await getBilledInvoices(executor, invoiceId, references)
      : [],
  }
}

export function useInvoiceFormSchema(
  projectId: string,
  invoiceId: string | null,
): z.ZodType<InvoiceInput, InvoiceFormValues> {
  const { database } = useServiceContext()
  const { locale } = useFormatters()
  return useMemo(
    () =>
      createInvoiceFormSchema(locale, (values) =>
        database.runRead((executor) =>
          loadFormContext(executor, invoiceId, pickReferences(projectId, values)),
        ),
      ),
    [database, locale, projectId, invoiceId],
  )
}

export function useInvoiceFormContextQuery(
  projectId: string,
  invoiceId: string | null,
  values: InvoiceFormValues,
): UseQueryResult<InvoiceFormContext> {
  const references = pickReferences(projectId, values)
  return useDatabaseQuery(
    ["invoiceFormContext", invoiceId, references],
    (executor) => loadFormContext(executor, invoiceId, references),
    { placeholderData: keepPreviousData },
  )
}

export function useDuplicateInvoiceDateQuery(
  invoiceId: string | null,
  invoice: InvoiceInput,
): UseQueryResult<string | null> {
  return useDatabaseQuery(
    ["duplicateInvoiceDate", invoiceId, invoice.projectId, invoice.companyId, invoice.number],
    (executor) => findDuplicateInvoiceDate(executor, invoiceId, invoice),
    // Refetching after the save would find the new invoice as its own duplicate.
    { enabled: invoice.number !== "", staleTime: "static" },
  )
}

export function useCreditableInvoiceOptions(
  creditNoteId: string | null,
  creditNote: InvoiceInput,
): OptionRows<CreditableInvoice> {
  return useOptionRows(
    ["creditableInvoiceRows", creditNoteId, creditNote.projectId, creditNote.companyId],
    creditNote.creditedInvoiceId,
    (executor, request) => listCreditableInvoices(executor, creditNoteId, creditNote, request),
  )
}
