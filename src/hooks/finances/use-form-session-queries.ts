import type { UseQueryResult } from "@tanstack/react-query"

import { getInvoice } from "@/database/repositories/calculated-invoice-repository"
import { getCostItem } from "@/database/repositories/cost-item-repository"
import { getProject } from "@/database/repositories/project-repository"
import {
  buildCostFormValues,
  buildNewCostFormValues,
  type CostFormValues,
} from "@/domain/finances/cost-form"
import {
  buildInvoiceFormValues,
  buildNewInvoiceFormValues,
  type InvoiceFormValues,
} from "@/domain/finances/invoice-form-values"
import { buildPaymentFormValues, type PaymentFormValues } from "@/domain/finances/payment-form"
import { proposePayment } from "@/domain/finances/payment-request"
import { useFormSessionQuery, type FormSession } from "@/hooks/drafts/use-form-session-query"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

export function useInvoiceFormSessionQuery(
  projectId: string,
  invoiceId: string | null,
): UseQueryResult<FormSession<InvoiceFormValues>> {
  const { locale } = useFormatters()
  const today = useToday()
  return useFormSessionQuery(
    { formName: "invoice", projectId, recordId: invoiceId },
    async (executor) =>
      invoiceId === null
        ? buildNewInvoiceFormValues(await getProject(executor, projectId), today, locale)
        : buildInvoiceFormValues(await getInvoice(executor, invoiceId), locale),
  )
}

export function useCostFormSessionQuery(
  projectId: string,
  costItemId: string | null,
): UseQueryResult<FormSession<CostFormValues>> {
  const { locale } = useFormatters()
  const today = useToday()
  return useFormSessionQuery(
    { formName: "cost", projectId, recordId: costItemId },
    async (executor) =>
      costItemId === null
        ? buildNewCostFormValues(await getProject(executor, projectId), today, locale)
        : buildCostFormValues(await getCostItem(executor, costItemId), locale),
  )
}

export function usePaymentFormSessionQuery(
  projectId: string,
  invoiceId: string,
): UseQueryResult<FormSession<PaymentFormValues>> {
  const { locale } = useFormatters()
  const today = useToday()
  return useFormSessionQuery(
    { formName: "payment", projectId, recordId: invoiceId },
    async (executor) =>
      buildPaymentFormValues(proposePayment(await getInvoice(executor, invoiceId), today), locale),
  )
}
