import { useEffect, type ReactElement } from "react"
import { FormProvider, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { AttachmentField } from "@/components/attachments/attachment-field"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { ImportedFileSection } from "@/components/finances/e-invoice/imported-file-section"
import { InvoiceAmountSection } from "@/components/finances/form/invoice-amount-section"
import { InvoiceIdentitySection } from "@/components/finances/form/invoice-identity-section"
import { InvoicePaymentsSection } from "@/components/finances/form/invoice-payments-section"
import { InvoicePreviewProvider } from "@/components/finances/form/invoice-preview-provider"
import { InvoiceSaveButton } from "@/components/finances/form/invoice-save-button"
import { InvoiceTermsSection } from "@/components/finances/form/invoice-terms-section"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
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
}

export function InvoiceForm({ project, session }: InvoiceFormProps): ReactElement {
  const { t } = useTranslation()
  const { id: projectId, currency } = project
  const invoiceId = session.identity.recordId
  const draftForm = useDraftForm({
    session,
    schema: useInvoiceFormSchema(projectId, invoiceId),
    saveRecord: (transaction, input) => saveInvoice(transaction, invoiceId, input),
  })
  const { form, draft } = draftForm
  const { control, subscribe, trigger } = form
  const { isSubmitted } = form.formState
  const isImported = useWatch({ control, name: "importedFileName" }) !== ""

  // react-hook-form revalidates only the changed field, but a rule's error can be fixed in another.
  useEffect(() => {
    if (!isSubmitted) return undefined
    return subscribe({ formState: { values: true }, callback: () => void ignoreFailure(trigger()) })
  }, [isSubmitted, subscribe, trigger])

  return (
    <DraftFormScreen
      // An imported file always arrives as a draft, and has a notice of its own.
      draftForm={isImported ? { ...draftForm, draft: { ...draft, isRestored: false } } : draftForm}
      title={invoiceId === null ? t("finances.form.newInvoice") : t("finances.detail.edit")}
      subtitle={project.name}
      footer={<InvoiceSaveButton draftForm={draftForm} currency={currency} />}
    >
      <FormProvider {...form}>
        <InvoicePreviewProvider project={project} invoiceId={invoiceId}>
          {isImported && <ImportedFileSection project={project} />}
          <InvoiceIdentitySection projectId={projectId} />
          <InvoiceAmountSection currency={currency} />
          <InvoiceTermsSection currency={currency} />
          <InvoicePaymentsSection currency={currency} />
          <FormSection title={t("finances.sections.receipts")}>
            <AttachmentField
              draft={draft}
              projectId={projectId}
              ownerType="invoice"
              kind="receipt"
              acceptsFiles
            />
            <TextField control={control} name="note" label={t("finances.fields.note")} multiline />
          </FormSection>
        </InvoicePreviewProvider>
      </FormProvider>
    </DraftFormScreen>
  )
}
