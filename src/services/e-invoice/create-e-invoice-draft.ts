import type { Executor } from "@/database/database"
import { insertAttachment } from "@/database/repositories/attachment-repository"
import { listCompanies } from "@/database/repositories/company-repository"
import { deleteDraft, hasDraftContent, saveDraft } from "@/database/repositories/draft-repository"
import type { PickedDocument } from "@/device/document-picker"
import { buildDraftKey } from "@/domain/drafts"
import { MAX_E_INVOICE_BYTES, type EInvoice } from "@/domain/e-invoice/e-invoice"
import { EInvoiceError } from "@/domain/e-invoice/e-invoice-error"
import { mapEInvoiceToInvoice } from "@/domain/e-invoice/map-e-invoice"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import type { Draft, DraftIdentity } from "@/domain/entities/draft"
import type { Project } from "@/domain/entities/project"
import {
  buildInvoiceFormValues,
  buildNewInvoiceFormValues,
  type InvoiceFormValues,
} from "@/domain/finances/invoice-form-values"
import { AttachmentError } from "@/services/attachments/attachment-error"
import { runWithLocalCopy, type LocalDocument } from "@/services/attachments/picked-document"
import { stageDocument } from "@/services/attachments/stage-attachment"
import { readEInvoice } from "@/services/e-invoice/read-e-invoice"
import { runWriteTransaction } from "@/services/files/write-transaction"
import type { ServiceContext } from "@/services/service-context"

interface EInvoiceDraftOptions {
  project: Project
  today: string
  locale: string
}

function buildNewInvoiceIdentity(projectId: string): DraftIdentity {
  return { formName: "invoice", projectId, recordId: null }
}

/** Returns true when `createEInvoiceDraft` would replace something that the user entered. */
export function hasNewInvoiceDraft(executor: Executor, projectId: string): Promise<boolean> {
  return hasDraftContent(executor, buildDraftKey(buildNewInvoiceIdentity(projectId)))
}

async function loadStatedValues(
  executor: Executor,
  eInvoice: EInvoice,
  { project, today, locale }: EInvoiceDraftOptions,
): Promise<InvoiceFormValues> {
  const invoice = mapEInvoiceToInvoice(eInvoice, {
    projectId: project.id,
    companies: await listCompanies(executor, project.id),
    today,
    prepaymentTreatment: "payment",
  })
  // A prepayment counts only once the user has said what it was.
  return buildInvoiceFormValues({ ...invoice, payments: [] }, locale)
}

async function replaceDraft(
  context: ServiceContext,
  localDocument: LocalDocument,
  options: EInvoiceDraftOptions,
): Promise<void> {
  const { adapters, database } = context
  const { project, today, locale } = options
  const bytes = await adapters.fileStore.readBytes(localDocument.uri)
  const eInvoice = await readEInvoice(bytes, project.currency)
  const baseValues = buildNewInvoiceFormValues(project, today, locale)
  const statedValues = eInvoice
    ? await database.runRead((executor) => loadStatedValues(executor, eInvoice, options))
    : baseValues

  const identity = buildNewInvoiceIdentity(project.id)
  const draft: Draft = {
    ...identity,
    key: buildDraftKey(identity),
    baseValues,
    editedValues: {
      ...statedValues,
      importedFileName: localDocument.fileName,
      eInvoice,
    } satisfies InvoiceFormValues,
    removedAttachmentIds: [],
  }
  const target: AttachmentTarget = {
    projectId: project.id,
    ownerType: "invoice",
    ownerId: null,
    kind: "receipt",
    draftKey: draft.key,
  }

  const content = await stageDocument(adapters, localDocument)
  await runWriteTransaction(context, { stagedFileUris: [content.fileUri] }, async (transaction) => {
    await deleteDraft(transaction, draft.key)
    await saveDraft(transaction, draft)
    await insertAttachment(transaction, target, content)
  })
}

/**
 * Replaces the draft of the project's new invoice with the values of a picked file, and attaches the
 * file, in one transaction. Rejects with an `EInvoiceError` for a file that cannot be imported.
 */
export async function createEInvoiceDraft(
  context: ServiceContext,
  pickedDocument: PickedDocument,
  options: EInvoiceDraftOptions,
): Promise<void> {
  try {
    await runWithLocalCopy(context.adapters, pickedDocument, MAX_E_INVOICE_BYTES, (localDocument) =>
      replaceDraft(context, localDocument, options),
    )
  } catch (error) {
    if (!(error instanceof AttachmentError)) throw error
    const reason = error.reason === "too_large" ? "too_large" : "unreadable_file"
    throw new EInvoiceError(reason, `Cannot read ${pickedDocument.fileName}`, { cause: error })
  }
}
