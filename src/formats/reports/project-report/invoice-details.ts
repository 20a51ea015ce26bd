import { listCalculationSteps, type CalculationStepName } from "@/domain/finances/calculation-steps"
import { applyInvoiceSign } from "@/domain/finances/invoice-amounts"
import { isDiscountAvailable } from "@/domain/finances/invoice-state"
import { getPaymentType, type InvoiceRecord } from "@/domain/reports/finance-records"
import type { DocumentContext } from "@/formats/document-context"
import { createGrid, createStack, type Block } from "@/formats/pdf/blocks"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"
import { joinTexts } from "@/domain/join-texts"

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
  return joinTexts(
    [
      cumulativeNetCents !== null &&
        t("reports.project.cumulativeNet", { amount: formatAmount(cumulativeNetCents) }),
      creditedInvoiceNumber &&
        t("reports.project.creditsInvoice", { number: creditedInvoiceNumber }),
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
    ],
    "\n",
  )
}

/** Shows the calculation, terms and payments side by side, one per line, above the invoice's note. */
export function createInvoiceDetails(context: DocumentContext, invoice: InvoiceRecord): Block {
  const columns = [
    describeCalculation(context, invoice).join("\n"),
    describeTerms(context, invoice),
    describePayments(context, invoice).join("\n"),
  ].map((text) => createText(text, CAPTION_STYLE))
  const warning = invoice.isOutdated ? context.t("reports.project.outdatedInvoice") : null
  return createStack(
    [
      createText(warning, { font: "caption", color: "destructive" }),
      createGrid(columns, 3, 12),
      createText(invoice.note, CAPTION_STYLE),
    ],
    2,
  )
}
