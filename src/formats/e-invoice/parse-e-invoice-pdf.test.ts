import { PDFDict, PDFName, type PDFDocument } from "@cantoo/pdf-lib"

import { parseEInvoice } from "@/formats/e-invoice/parse-e-invoice"
import {
  CII_INVOICE_XML,
  createPdfDocument,
  encodeText,
  STATED_INVOICE,
} from "@test/fixtures/e-invoices/e-invoice-files"

async function parsePdf(pdfDocument: PDFDocument) {
  return parseEInvoice(await pdfDocument.save())
}

test.each(["factur-x.xml", "ZUGFeRD-invoice.xml", "xrechnung.xml", "invoice-417.xml"])(
  "an invoice that is embedded as %s is read",
  async (fileName) => {
    const pdfDocument = await createPdfDocument({ [fileName]: CII_INVOICE_XML })

    expect(await parsePdf(pdfDocument)).toEqual(STATED_INVOICE)
  },
)

test("the attachment with a standard name takes precedence over an enclosed invoice", async () => {
  const pdfDocument = await createPdfDocument({
    "earlier-invoice.xml": CII_INVOICE_XML.replace("00417", "00300"),
    "factur-x.xml": CII_INVOICE_XML,
  })

  expect((await parsePdf(pdfDocument)).number).toBe("00417")
})

test("an invoice in a nested name tree is found", async () => {
  const pdfDocument = await createPdfDocument({ "factur-x.xml": CII_INVOICE_XML })
  const { catalog, context } = pdfDocument
  const names = catalog.lookup(PDFName.of("Names"), PDFDict)
  const leafNode = names.lookup(PDFName.of("EmbeddedFiles"), PDFDict)
  names.set(PDFName.of("EmbeddedFiles"), context.obj({ Kids: [leafNode] }))
  catalog.delete(PDFName.of("AF"))

  expect(await parsePdf(pdfDocument)).toEqual(STATED_INVOICE)
})

test("a PDF that only restricts editing is read", async () => {
  const pdfDocument = await createPdfDocument({ "factur-x.xml": CII_INVOICE_XML })
  pdfDocument.encrypt({ ownerPassword: "owner" })

  expect(await parsePdf(pdfDocument)).toEqual(STATED_INVOICE)
})

test("a PDF that needs a password is refused", async () => {
  const pdfDocument = await createPdfDocument({ "factur-x.xml": CII_INVOICE_XML })
  pdfDocument.encrypt({ ownerPassword: "owner", userPassword: "user" })

  await expect(parsePdf(pdfDocument)).rejects.toMatchObject({ reason: "unreadable_pdf" })
})

test("a damaged PDF is refused", async () => {
  await expect(parseEInvoice(encodeText("%PDF-1.7\n"))).rejects.toMatchObject({
    reason: "unreadable_pdf",
  })
})

test.each<[string, Record<string, string>, string]>([
  ["no attachment", {}, "no_invoice_data"],
  ["other XML", { "measurements.xml": "<Measurements/>" }, "no_invoice_data"],
  ["ZUGFeRD 1 data", { "ZUGFeRD-invoice.xml": "<CrossIndustryDocument/>" }, "no_invoice_data"],
  ["malformed XML", { "factur-x.xml": CII_INVOICE_XML.slice(0, 900) }, "malformed_xml"],
  ["XML that inflates past 20 MB", { "factur-x.xml": " ".repeat(21_000_000) }, "too_large"],
])("a PDF with %s is refused", async (_content, textsByFileName, reason) => {
  const pdfDocument = await createPdfDocument(textsByFileName)

  await expect(parsePdf(pdfDocument)).rejects.toMatchObject({ reason })
})
