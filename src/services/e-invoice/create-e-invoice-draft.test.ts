import { listDraftAttachments } from "@/database/repositories/attachment-repository"
import { findDraft } from "@/database/repositories/draft-repository"
import { getProject } from "@/database/repositories/project-repository"
import { buildDraftKey } from "@/domain/drafts"
import { resolveStoredUri } from "@/services/files/file-locations"
import { createEInvoiceDraft } from "@/services/e-invoice/create-e-invoice-draft"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import {
  createPdfDocument,
  encodeText,
  UBL_INVOICE_XML,
} from "@test/fixtures/e-invoices/e-invoice-files"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const XML_BYTES = encodeText(UBL_INVOICE_XML)

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

async function importFile(fileName: string, bytes: Uint8Array, sizeBytes?: number | null) {
  const project = await context.database.runRead((executor) => getProject(executor, projectId))
  const pickedDocument = context.adapters.documentPicker.queueDocument({
    fileName,
    bytes,
    sizeBytes,
  })
  await createEInvoiceDraft(context, pickedDocument, {
    project,
    today: "2027-03-15",
    locale: "en-US",
  })
}

function readDraft() {
  const { fileStore } = context.adapters
  const draftKey = buildDraftKey({ formName: "invoice", projectId, recordId: null })
  return context.database.runRead(async (executor) => ({
    values: (await findDraft(executor, draftKey))?.editedValues,
    files: (await listDraftAttachments(executor, draftKey)).map(({ fileUri }) =>
      fileStore.getFileBytes(resolveStoredUri(fileStore, fileUri)),
    ),
  }))
}

test("fills the draft with the file's values and the matching company", async () => {
  const companyId = await createCompanyFixture(context, projectId, { name: "Müller & Söhne GmbH" })

  await importFile("invoice.xml", XML_BYTES)

  expect((await readDraft()).values).toMatchObject({
    companyId,
    number: "00417",
    invoiceDate: "2027-03-10",
    dueDate: "2027-04-09",
    netAmount: "1000.00",
    vatRate: "19",
    furtherVatLines: [{ amount: "100.00", vatRate: "7" }],
    discountRate: "3",
    discountDeadline: "2027-03-17",
  })
})

test("attaches the original byte for byte", async () => {
  await importFile("invoice.xml", XML_BYTES)

  expect((await readDraft()).files).toEqual([XML_BYTES])
})

test("attaches a PDF without invoice data to an empty form", async () => {
  const pdfBytes = await (await createPdfDocument()).save()

  await importFile("scan.pdf", pdfBytes)

  expect(await readDraft()).toMatchObject({
    values: { number: "", netAmount: "", importedFileName: "scan.pdf", eInvoice: null },
    files: [pdfBytes],
  })
})

test("a second import deletes the first one's file", async () => {
  const { fileStore } = context.adapters
  await importFile("first.xml", XML_BYTES)

  await importFile("second.xml", XML_BYTES)

  expect(fileStore.listFilePaths(fileStore.dataDirectoryUri)).toHaveLength(1)
})

test("a failed write keeps the earlier draft and its file", async () => {
  await importFile("first.xml", XML_BYTES)
  context.adapters.sqlDriver.failNextStatement(/insert into "attachments"/)

  await expect(importFile("second.xml", XML_BYTES)).rejects.toThrow("attachments")

  expect(await readDraft()).toMatchObject({
    values: { importedFileName: "first.xml" },
    files: [XML_BYTES],
  })
})

test("no copy of the file remains in the cache", async () => {
  const { fileStore } = context.adapters

  await importFile("invoice.xml", XML_BYTES)

  expect(fileStore.listFilePaths(fileStore.cacheDirectoryUri)).toEqual([])
})

test("a file without an extension is recognized by its content", async () => {
  await importFile("417", XML_BYTES)

  expect((await readDraft()).values).toMatchObject({ number: "00417" })
})

test("an invoice in another currency is refused with that currency", async () => {
  const bytes = encodeText(UBL_INVOICE_XML.replaceAll("EUR", "CHF"))

  await expect(importFile("invoice.xml", bytes)).rejects.toMatchObject({
    reason: "currency_mismatch",
    currency: "CHF",
  })
})

test("a file over 20 MB is refused even when the picker reports no size", async () => {
  await expect(importFile("invoice.xml", new Uint8Array(21_000_000), null)).rejects.toMatchObject({
    reason: "too_large",
  })
})

test("an incomplete copy is refused", async () => {
  await expect(importFile("invoice.xml", new Uint8Array(10), 2000)).rejects.toMatchObject({
    reason: "unreadable_file",
  })
})
