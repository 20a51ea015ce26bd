import type { DeviceAdapters } from "@/device/device-adapters"
import type { PickedDocument } from "@/device/document-picker"
import type { Currency } from "@/domain/currency"
import { MAX_E_INVOICE_BYTES, type EInvoice } from "@/domain/e-invoice/e-invoice"
import { EInvoiceError } from "@/domain/e-invoice/e-invoice-error"
import { AttachmentError } from "@/services/attachments/attachment-error"
import { runWithLocalCopy } from "@/services/attachments/picked-document"

async function readDocumentBytes(
  adapters: DeviceAdapters,
  pickedDocument: PickedDocument,
): Promise<Uint8Array> {
  try {
    return await runWithLocalCopy(adapters, pickedDocument, MAX_E_INVOICE_BYTES, ({ uri }) =>
      adapters.fileStore.readBytes(uri),
    )
  } catch (cause) {
    const isTooLarge = cause instanceof AttachmentError && cause.reason === "too_large"
    const message = `Cannot read ${pickedDocument.fileName}`
    throw new EInvoiceError(isTooLarge ? "too_large" : "unreadable_file", message, { cause })
  }
}

/**
 * Parses a picked file without storing it. Resolves to null for a PDF without invoice data, and
 * rejects with an `EInvoiceError` for any other file that cannot be imported.
 */
export async function readEInvoice(
  adapters: DeviceAdapters,
  pickedDocument: PickedDocument,
  projectCurrency: Currency,
): Promise<EInvoice | null> {
  const bytes = await readDocumentBytes(adapters, pickedDocument)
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
