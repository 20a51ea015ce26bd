import { MAX_E_INVOICE_BYTES, type EInvoice } from "@/domain/e-invoice/e-invoice"
import { EInvoiceError } from "@/domain/e-invoice/e-invoice-error"
import { readCiiInvoice } from "@/formats/e-invoice/read-cii-invoice"
import { readUblInvoice, UBL_ROOT_NAMES } from "@/formats/e-invoice/read-ubl-invoice"
import { findElements, parseXmlDocument } from "@/formats/e-invoice/xml-element"

/** PDF readers accept the header anywhere in the first kilobyte. */
const PDF_HEADER_SEARCH_BYTES = 1024

/** The attachment names of Factur-X and ZUGFeRD 2.1+, ZUGFeRD 2.0 and the XRECHNUNG profile. */
const STANDARD_FILE_NAMES = ["factur-x.xml", "zugferd-invoice.xml", "xrechnung.xml"]

function assertWithinSizeLimit({ length }: Uint8Array): void {
  if (length > MAX_E_INVOICE_BYTES) {
    const message = `bytes.length must be at most ${MAX_E_INVOICE_BYTES}, got ${length}`
    throw new EInvoiceError("too_large", message)
  }
}

function hasPdfHeader(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_HEADER_SEARCH_BYTES)).includes("%PDF-")
}

/** Returns null when the root element belongs to no EN 16931 syntax. */
function parseInvoiceXml(bytes: Uint8Array): EInvoice | null {
  const xmlDocument = parseXmlDocument(bytes)
  // Peppol access points deliver an invoice inside an envelope.
  const [container = xmlDocument] = findElements(xmlDocument, "StandardBusinessDocument")
  for (const rootName of UBL_ROOT_NAMES) {
    const [root] = findElements(container, rootName)
    // ebInterface and other formats also have a root element named Invoice.
    if (root?.LegalMonetaryTotal) return readUblInvoice(root, rootName)
  }
  const [ciiInvoice] = findElements(container, "CrossIndustryInvoice")
  return ciiInvoice ? readCiiInvoice(ciiInvoice) : null
}

async function parseInvoicePdf(bytes: Uint8Array): Promise<EInvoice> {
  const { listEmbeddedXmlFiles } = await import("@/formats/e-invoice/embedded-xml-files")
  const files = await listEmbeddedXmlFiles(bytes).catch((cause: unknown) => {
    throw new EInvoiceError("unreadable_pdf", "The PDF is damaged or encrypted", { cause })
  })

  const standardFiles = files.filter((file) => STANDARD_FILE_NAMES.includes(file.fileName))
  for (const file of standardFiles.length > 0 ? standardFiles : files) {
    assertWithinSizeLimit(file.bytes)
    const invoice = parseInvoiceXml(file.bytes)
    if (invoice !== null) return invoice
  }
  throw new EInvoiceError("no_invoice_data", "The PDF embeds no EN 16931 invoice")
}

/**
 * Reads a UBL invoice, a UBL credit note, a CII invoice, or a ZUGFeRD 2 or Factur-X PDF. Rejects
 * with an `EInvoiceError`.
 */
export async function parseEInvoice(bytes: Uint8Array): Promise<EInvoice> {
  assertWithinSizeLimit(bytes)
  if (hasPdfHeader(bytes)) return parseInvoicePdf(bytes)

  const invoice = parseInvoiceXml(bytes)
  if (invoice === null) {
    const message = "The root element must be Invoice, CreditNote or CrossIndustryInvoice"
    throw new EInvoiceError("unsupported_format", message)
  }
  return invoice
}
