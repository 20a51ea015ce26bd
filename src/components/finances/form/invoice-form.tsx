import { useEffect, type ReactElement } from "react"
import { FormProvider, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { ImportedFileSection } from "@/components/finances/e-invoice/imported-file-section"
import { InvoiceAmountSection } from "@/components/finances/form/invoice-amount-section"
import { InvoiceIdentitySection } from "@/components/finances/form/invoice-identity-section"
import { InvoicePaymentsSection } from "@/components/finances/form/invoice-payments-section"
import { InvoicePreviewProvider } from "@/components/finances/form/invoice-preview-provider"
import { InvoiceSaveButton } from "@/components/finances/form/invoice-save-button"
import { InvoiceTermsSection } from "@/components/finances/form/invoice-terms-section"
import { ReceiptLayout } from "@/components/finances/form/receipt-layout"
import { assignFirstRecordTrade } from "@/database/repositories/company-repository"
import { saveInvoice } from "@/database/repositories/invoice-repository"
import type { Project } from "@/domain/entities/project"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useInvoiceFormSchema } from "@/hooks/finances/use-invoice-form-queries"
import { ignoreFailure } from "@/services/ignore-failure"

export interface InvoiceFormProps {
  project: Project
  session: FormSession<InvoiceFormValues>
  focusedPaymentRowIndex: number | undefined
}

export function InvoiceForm({
  project,
  session,
  focusedPaymentRowIndex,
}: InvoiceFormProps): ReactElement {
  const { t } = useTranslation()
  const { id: projectId, currency } = project
  const invoiceId = session.identity.recordId
  const draftForm = useDraftForm({
    session,
    schema: useInvoiceFormSchema(projectId, invoiceId),
    saveRecord: async (transaction, input) => {
      await assignFirstRecordTrade(transaction, input)
      return saveInvoice(transaction, invoiceId, input)
    },
  })
  const { form, draft } = draftForm
  const { control, subscribe, trigger } = form
  const { isSubmitted, errors } = form.formState
  const [kind, importedFileName, eInvoice] = useWatch({
    control,
    name: ["kind", "importedFileName", "eInvoice"],
  })
  const isImported = importedFileName !== ""
  const recordName = kind === "credit_note" ? "CreditNote" : "Invoice"

  // react-hook-form revalidates only the changed field, but a rule's error can be fixed in another.
  useEffect(() => {
    function revalidateFields(): void {
      const invalidFieldNames = Object.keys(errors) as (keyof InvoiceFormValues)[]
      if (isSubmitted) void ignoreFailure(trigger())
      else if (invalidFieldNames.length > 0) void ignoreFailure(trigger(invalidFieldNames))
    }
    return subscribe({ formState: { values: true }, callback: revalidateFields })
  }, [isSubmitted, errors, subscribe, trigger])

  return (
    <DraftFormScreen
      // An imported file always arrives as a draft, and has a notice of its own.
      draftForm={isImported ? { ...draftForm, draft: { ...draft, isRestored: false } } : draftForm}
      title={t(`finances.form.${invoiceId === null ? "new" : "edit"}${recordName}`)}
      footer={<InvoiceSaveButton draftForm={draftForm} currency={currency} />}
    >
      <FormProvider {...form}>
        <InvoicePreviewProvider project={project} invoiceId={invoiceId}>
          {isImported && <ImportedFileSection project={project} />}
          <ReceiptLayout
            draft={draft}
            projectId={projectId}
            ownerType="invoice"
            isReceiptFirst={session.unsavedAttachments.length > 0 && eInvoice === null}
          >
            <InvoiceIdentitySection projectId={projectId} />
            <InvoiceAmountSection currency={currency} />
            <InvoiceTermsSection currency={currency} />
            <InvoicePaymentsSection currency={currency} focusedRowIndex={focusedPaymentRowIndex} />
          </ReceiptLayout>
        </InvoicePreviewProvider>
      </FormProvider>
    </DraftFormScreen>
  )
}
