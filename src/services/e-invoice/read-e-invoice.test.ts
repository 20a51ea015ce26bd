import { readEInvoice } from "@/services/e-invoice/read-e-invoice"
import { createFakeAdapters, type FakeAdapters } from "@test/fakes/create-fake-adapters"
import {
  createPdfDocument,
  encodeText,
  STATED_INVOICE,
  UBL_INVOICE_XML,
} from "@test/fixtures/e-invoices/e-invoice-files"

let adapters: FakeAdapters

beforeEach(() => {
  adapters = createFakeAdapters()
})

function readPickedBytes(bytes: Uint8Array, sizeBytes?: number | null) {
  const pickedDocument = adapters.documentPicker.queueDocument({
    fileName: "417",
    bytes,
    sizeBytes,
  })
  return readEInvoice(adapters, pickedDocument, "EUR")
}

test("a picked invoice is recognized by its content", async () => {
  expect(await readPickedBytes(encodeText(UBL_INVOICE_XML))).toEqual(STATED_INVOICE)
})

test("no copy of the file remains in the cache", async () => {
  await readPickedBytes(encodeText(UBL_INVOICE_XML))

  expect(adapters.fileStore.listFilePaths(adapters.fileStore.cacheDirectoryUri)).toEqual([])
})

test("a PDF without invoice data yields null", async () => {
  const pdfDocument = await createPdfDocument()

  expect(await readPickedBytes(await pdfDocument.save())).toBeNull()
})

test("an invoice in another currency is refused with that currency", async () => {
  const bytes = encodeText(UBL_INVOICE_XML.replaceAll("EUR", "CHF"))

  await expect(readPickedBytes(bytes)).rejects.toMatchObject({
    reason: "currency_mismatch",
    currency: "CHF",
  })
})

test("a file over 20 MB is refused even when the picker reports no size", async () => {
  await expect(readPickedBytes(new Uint8Array(21_000_000), null)).rejects.toMatchObject({
    reason: "too_large",
  })
})

test("an incomplete copy is refused", async () => {
  await expect(readPickedBytes(new Uint8Array(10), 2000)).rejects.toMatchObject({
    reason: "unreadable_file",
  })
})
