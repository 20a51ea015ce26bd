import { z } from "zod"

import {
  amountCentsSchema,
  calendarDateSchema,
  countSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  vatAdjustmentCentsSchema,
  vatBpSchema,
} from "@/domain/entities/column-schemas"
import { MAX_AMOUNT_CENTS, MAX_DISCOUNT_BP } from "@/domain/limits"
import { FULL_RATE_BP } from "@/domain/money"

export const INVOICE_KINDS = ["standard", "progress", "final", "credit_note"] as const
export type InvoiceKind = (typeof INVOICE_KINDS)[number]

/** An invoice without its derived amounts, which are calculated from these fields on save. */
export const invoiceSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  companyId: idSchema.nullable(),
  tradeId: idSchema.nullable(),
  kind: z.enum(INVOICE_KINDS),
  number: nameSchema,
  invoiceDate: calendarDateSchema,
  netCents: amountCentsSchema,
  vatBp: vatBpSchema,
  vatAdjustmentCents: vatAdjustmentCentsSchema,
  cumulativeNetCents: amountCentsSchema.nullable(),
  /** Shared by the invoices that cumulative billing adds up. Assigned on save. */
  billingSeriesId: idSchema.nullable(),
  /** A credit note that lowers the net which later cumulative invoices subtract. */
  isProgressCredit: z.boolean(),
  /** A credit note that stands for a final invoice with a negative balance. */
  isFinalCredit: z.boolean(),
  creditedInvoiceId: idSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  discountBp: z.int().min(0).max(MAX_DISCOUNT_BP),
  /** The amount that `discountBp` applies to. Null means gross minus deduction. */
  discountBasisCents: amountCentsSchema.nullable(),
  discountDeadline: calendarDateSchema.nullable(),
  discountRecipient: nameSchema.nullable(),
  discountTaken: z.boolean(),
  deductionCents: amountCentsSchema,
  deductionReason: nameSchema.nullable(),
  retentionCents: amountCentsSchema,
  /** Set when `retentionCents` was typed as a percent of gross, which it then follows. */
  retentionBp: z.int().min(0).max(FULL_RATE_BP).nullable(),
  retentionDueDate: calendarDateSchema.nullable(),
  note: longTextSchema.nullable(),
  createdAt: instantSchema,
})
export type Invoice = z.infer<typeof invoiceSchema>

/** A VAT line after the first, which is the invoice's own `netCents` and `vatBp`. */
export const invoiceVatLineSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  sortIndex: countSchema,
  netCents: z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS),
  vatBp: vatBpSchema,
})
export type InvoiceVatLine = z.infer<typeof invoiceVatLineSchema>

export const paymentSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  sortIndex: countSchema,
  date: calendarDateSchema,
  amountCents: amountCentsSchema,
  isRetentionPayout: z.boolean(),
})
export type Payment = z.infer<typeof paymentSchema>
