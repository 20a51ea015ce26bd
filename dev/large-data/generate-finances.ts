import type { ExportedRecords } from "@/domain/archive/project-records"
import { addCalendarDays } from "@/domain/calendar-date"
import type { Company } from "@/domain/entities/company"
import { COST_CATEGORIES, type CostItem } from "@/domain/entities/cost-item"
import type { Invoice, Payment } from "@/domain/entities/invoice"
import { deriveProjectAmounts } from "@/domain/finances/derive-project-amounts"
import { buildInvoiceInput } from "@/domain/finances/invoice-input"
import { calculateGrossCents } from "@/domain/money"

import {
  generateLocation,
  generateRows,
  type GeneratorContext,
  getMorningInstant,
  getRowDate,
} from "./generator-context"

const INVOICES_PER_COST_ITEM = 10

/** One entry per tenth of the invoices: most are paid in full. */
const PAID_FRACTIONS = [0, 0.5, 1, 1, 1, 1, 1, 1, 1, 1]

function generateInvoice(context: GeneratorContext, company: Company, rowIndex: number): Invoice {
  const invoiceDate = getRowDate(context, rowIndex)
  const discountBp = context.pickItem([0, 0, 200, 300])
  const input = buildInvoiceInput({
    projectId: context.projectId,
    companyId: company.id,
    tradeId: company.tradeId,
    number: `R-${10_001 + rowIndex}`,
    invoiceDate,
    netCents: context.getInteger(50_00, 20_000_00),
    vatBp: context.pickItem([1900, 1900, 700]),
    dueDate: addCalendarDays(invoiceDate, 30),
    discountBp,
    discountDeadline: discountBp === 0 ? null : addCalendarDays(invoiceDate, 14),
    note: generateLocation(context),
  })
  const createdAt = getMorningInstant(invoiceDate)
  return { ...input, id: context.createUuid(), billingSeriesId: null, createdAt }
}

function generatePayments({ createUuid, pickItem }: GeneratorContext, invoice: Invoice): Payment[] {
  const amountCents = Math.round(calculateGrossCents(invoice) * pickItem(PAID_FRACTIONS))
  if (amountCents === 0) return []
  return [
    {
      id: createUuid(),
      invoiceId: invoice.id,
      sortIndex: 0,
      date: invoice.invoiceDate,
      amountCents,
      isRetentionPayout: false,
    },
  ]
}

function generateCostItem(context: GeneratorContext, rowIndex: number): CostItem {
  const date = getRowDate(context, rowIndex * INVOICES_PER_COST_ITEM)
  return {
    id: context.createUuid(),
    projectId: context.projectId,
    tradeId: null,
    title: context.pickItem(["Site power", "Skip hire", "Permit fee", "Insurance", "Crane hire"]),
    category: context.pickItem(COST_CATEGORIES),
    netCents: context.getInteger(20_00, 3_000_00),
    vatBp: 1900,
    vatAdjustmentCents: 0,
    date,
    note: null,
    createdAt: getMorningInstant(date),
  }
}

export function generateFinances(
  context: GeneratorContext,
  companies: Company[],
): Pick<ExportedRecords, "invoices" | "invoiceVatLines" | "payments" | "costItems"> {
  const { recordCount, pickItem } = context
  const invoices = generateRows(recordCount, (rowIndex) =>
    generateInvoice(context, pickItem(companies), rowIndex),
  )
  const payments = invoices.flatMap((invoice) => generatePayments(context, invoice))
  const costItems = generateRows(Math.floor(recordCount / INVOICES_PER_COST_ITEM), (rowIndex) =>
    generateCostItem(context, rowIndex),
  )
  const derived = deriveProjectAmounts({ invoices, invoiceVatLines: [], payments, costItems })
  return { invoices: derived.invoices, invoiceVatLines: [], payments, costItems: derived.costItems }
}
