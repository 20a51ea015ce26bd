export type EInvoiceFailure =
  | "too_large"
  | "unreadable_file"
  | "unreadable_pdf"
  | "no_invoice_data"
  | "unsupported_encoding"
  | "malformed_xml"
  | "doctype"
  | "unsupported_format"
  | "invalid_field"
  | "currency_mismatch"

interface EInvoiceErrorOptions {
  cause?: unknown
  currency?: string
}

export class EInvoiceError extends Error {
  readonly reason: EInvoiceFailure
  /** The document's currency when `reason` is "currency_mismatch". */
  readonly currency: string | null

  constructor(reason: EInvoiceFailure, message: string, options: EInvoiceErrorOptions = {}) {
    super(message, { cause: options.cause })
    this.reason = reason
    this.currency = options.currency ?? null
  }
}
