import type { Currency } from "@/domain/currency"
import type { EInvoice } from "@/domain/e-invoice/e-invoice"
import { EInvoiceError } from "@/domain/e-invoice/e-invoice-error"

/**
 * Resolves to null for a PDF without invoice data, and rejects with an `EInvoiceError` for any other
 * file that cannot be imported.
 */
export async function readEInvoice(
  bytes: Uint8Array,
  projectCurrency: Currency,
): Promise<EInvoice | null> {
  const { parseEInvoice } = await import("@/formats/e-invoice/parse-e-invoice")
  const invoice = await parseEInvoice(bytes).catch((error: unknown) => {
    if (error instanceof EInvoiceError && error.reason === "no_invoice_data") return null
    throw error
  })

  if (invoice !== null && invoice.currency !== projectCurrency) {
    const message = `currency must be ${projectCurrency}, got ${invoice.currency}`
    throw new EInvoiceError("currency_mismatch", message, { currency: invoice.currency })
  }
  return invoice
}
