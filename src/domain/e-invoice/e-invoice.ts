import type { InvoiceKind } from "@/domain/entities/invoice"
import { BYTES_PER_MEGABYTE } from "@/domain/limits"

export const MAX_E_INVOICE_BYTES = 20 * BYTES_PER_MEGABYTE

export interface EInvoiceVatLine {
  netCents: number
  vatBp: number
  vatCents: number
}

export interface DiscountTerm {
  /** Counted from the invoice date. */
  dayCount: number
  discountBp: number
  /** Present only when the discount applies to an amount other than the payable amount. */
  basisCents?: number
}

/** The values that an EN 16931 invoice states, in its own currency and with its own signs. */
export interface EInvoice {
  number: string
  invoiceDate: string
  dueDate: string | null
  /** A UNTDID 1001 code, such as "380". */
  typeCode: string
  kind: InvoiceKind
  currency: string
  sellerName: string | null
  sellerAddress: string | null
  netCents: number
  grossCents: number
  prepaidCents: number
  payableCents: number
  /** Empty in the MINIMUM profile of ZUGFeRD and Factur-X, which has no VAT breakdown. */
  vatLines: EInvoiceVatLine[]
  discountTerms: DiscountTerm[]
}

const KINDS_BY_TYPE_CODE = new Map<string, InvoiceKind>([
  ["381", "credit_note"],
  ["326", "progress"],
  ["875", "progress"],
  ["876", "final"],
  ["877", "final"],
])

export function getKindOfTypeCode(typeCode: string): InvoiceKind {
  return KINDS_BY_TYPE_CODE.get(typeCode) ?? "standard"
}

export function getEInvoiceKind(typeCode: string, grossCents: number): InvoiceKind {
  return grossCents < 0 ? "credit_note" : getKindOfTypeCode(typeCode)
}
