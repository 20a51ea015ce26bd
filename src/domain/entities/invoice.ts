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

export const INVOICE_KINDS = ["standard", "progress", "final", "credit_note"] as const
export type InvoiceKind = (typeof INVOICE_KINDS)[number]

/** The entered fields of an invoice. Its derived amounts are calculated from these on save. */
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
  creditedInvoiceId: idSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  discountBp: z.int().min(0).max(MAX_DISCOUNT_BP),
  discountDeadline: calendarDateSchema.nullable(),
  discountRecipient: nameSchema.nullable(),
  discountTaken: z.boolean(),
  deductionCents: amountCentsSchema,
  deductionReason: nameSchema.nullable(),
  retentionCents: amountCentsSchema,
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
