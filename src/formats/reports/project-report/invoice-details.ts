import { listCalculationSteps, type CalculationStepName } from "@/domain/finances/calculation-steps"
import { applyInvoiceSign } from "@/domain/finances/invoice-amounts"
import { isDiscountAvailable } from "@/domain/finances/invoice-state"
import { getPaymentType, type InvoiceRecord } from "@/domain/reports/finance-records"
import type { DocumentContext } from "@/formats/document-context"
import { joinTexts } from "@/formats/pdf/text-blocks"

/** These amounts are in the table's columns, or are listed payment by payment. */
const OMITTED_STEP_NAMES: CalculationStepName[] = ["net", "gross", "open", "paid", "refunded"]

function describeCalculation(context: DocumentContext, invoice: InvoiceRecord): string[] {
  const { t, formatters, formatAmount } = context
  return listCalculationSteps(invoice)
    .filter(({ name }) => !OMITTED_STEP_NAMES.includes(name))
    .map(({ name, cents, rateBp = 0 }) => {
      const label = t(`finances.steps.${name}`, { rate: formatters.formatPercent(rateBp) })
      const reason = name === "deduction" && invoice.deductionReason
      return `${label}${reason ? ` (${reason})` : ""}: ${formatAmount(cents)}`
    })
}

function describePayments(context: DocumentContext, { kind, payments }: InvoiceRecord): string[] {
  const { t, formatters, formatAmount } = context
  return payments.map((payment) => {
    const label = t(`reports.paymentTypes.${getPaymentType(kind, payment)}`)
    const amount = formatAmount(applyInvoiceSign(kind, payment.amountCents))
    return `${label} ${formatters.formatDate(payment.date, "numeric")}: ${amount}`
  })
}

function describeTerms(context: DocumentContext, invoice: InvoiceRecord): string {
  const { t, formatters, formatAmount, today } = context
  const { cumulativeNetCents, creditedInvoiceNumber, discountDeadline, retentionDueDate } = invoice
  return joinTexts([
    cumulativeNetCents !== null &&
      t("reports.project.cumulativeNet", { amount: formatAmount(cumulativeNetCents) }),
    creditedInvoiceNumber && t("reports.project.creditsInvoice", { number: creditedInvoiceNumber }),
    discountDeadline &&
      isDiscountAvailable(invoice, today) &&
      t("reports.project.discountOffer", {
        amount: formatAmount(invoice.discountCents),
        date: formatters.formatDate(discountDeadline, "numeric"),
      }),
    retentionDueDate &&
      invoice.retainedCents > 0 &&
      t("reports.project.retentionDue", {
        date: formatters.formatDate(retentionDueDate, "numeric"),
      }),
  ])
}

/** Returns what the invoice table has no column for: VAT, reductions, payments, terms and note. */
export function describeInvoiceDetails(context: DocumentContext, invoice: InvoiceRecord): string {
  const details = joinTexts([
    ...describeCalculation(context, invoice),
    ...describePayments(context, invoice),
    describeTerms(context, invoice),
  ])
  return joinTexts([details, invoice.note], "\n")
}
