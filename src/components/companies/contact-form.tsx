import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AddressBookButton } from "@/components/companies/address-book-button"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { FormSection } from "@/components/form/form-section"
import { PhoneAndEmailFields } from "@/components/form/phone-and-email-fields"
import { TextField } from "@/components/form/text-field"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { deleteContact, saveContact } from "@/database/repositories/contact-repository"
import type { PickedContact } from "@/device/contact-picker"
import { contactFormSchema, type ContactFormValues } from "@/domain/companies/contact-form"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"

export interface ContactFormProps {
  projectId: string
  companyId: string
  contactId: string | null
  session: FormSession<ContactFormValues>
}

export function ContactForm({
  projectId,
  companyId,
  contactId,
  session,
}: ContactFormProps): ReactElement {
  const { t } = useTranslation()
  const draftForm = useDraftForm({
    session,
    schema: contactFormSchema,
    saveRecord: (transaction, input) =>
      saveContact(transaction, contactId, { ...input, companyId }),
  })
  const { control, setValue } = draftForm.form

  /** Keeps what was typed into a field that the address book has no value for. */
  function applyPickedContact(contact: PickedContact): void {
    for (const fieldName of contactFormSchema.keyof().options) {
      const value = contact[fieldName]
      if (value) setValue(fieldName, value, { shouldValidate: true })
    }
  }

  return (
    <DraftFormScreen
      draftForm={draftForm}
      title={
        contactId === null ? t("companies.contact.newTitle") : t("companies.contact.editTitle")
      }
      headerRight={
        contactId !== null && (
          <DeleteRecordButton
            projectId={projectId}
            label={t("companies.contact.delete")}
            dialogTitle={t("common.deleteTitle", { name: session.savedValues.name })}
            dialogMessage={t("companies.contact.deleteMessage")}
            deleteRecord={(transaction) => deleteContact(transaction, contactId)}
            onDeleted={draftForm.draft.closeDraft}
          />
        )
      }
    >
      <AddressBookButton onPick={applyPickedContact} />
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t("companies.contact.name")}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="role"
          label={t("companies.contact.role")}
          placeholder={t("companies.contact.rolePlaceholder")}
        />
        <PhoneAndEmailFields control={control} phoneName="phone" emailName="email" />
      </FormSection>
    </DraftFormScreen>
  )
}
