import { listDraftAttachments } from "@/database/repositories/attachment-repository"
import { findDraft } from "@/database/repositories/draft-repository"
import { getProject } from "@/database/repositories/project-repository"
import { buildDraftKey } from "@/domain/drafts"
import { resolveStoredUri } from "@/services/files/file-locations"
import { createEInvoiceDraft } from "@/services/finances/create-e-invoice-draft"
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

async function importFile(fileName: string, bytes: Uint8Array) {
  const project = await context.database.runRead((executor) => getProject(executor, projectId))
  const pickedDocument = context.adapters.documentPicker.queueDocument({ fileName, bytes })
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
    furtherVatLines: [{ netAmount: "100.00", vatRate: "7" }],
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
