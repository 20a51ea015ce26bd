import type { ReactElement } from "react"
import { type FieldValues, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { RecordPickerField } from "@/components/companies/record-picker-field"
import type { FieldProps } from "@/components/form/field-props"
import { type ContactWithCompany, saveContact } from "@/database/repositories/contact-repository"
import { useContactOptions } from "@/hooks/companies/use-company-queries"

export interface ContactPickerFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  FieldProps<TValues, TOutput>,
  "label" | "onValueChange"
> {
  projectId: string
  /** With "", every contact of the project is offered and none can be created. */
  companyId: string
  label?: string
  /** Receives null when the field is cleared or the contact was created in the picker. */
  onContactChange?: (contact: ContactWithCompany | null) => void
}

export function ContactPickerField<TValues extends FieldValues, TOutput>({
  projectId,
  companyId,
  label,
  onContactChange,
  ...props
}: ContactPickerFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation()
  const selectedContactId = useWatch({ control: props.control, name: props.name })
  const {
    rows: contacts,
    isCurrent,
    paging,
  } = useContactOptions(projectId, companyId || null, selectedContactId || null)
  const hasCompany = companyId !== ""
  const options = contacts.map((contact) => ({
    value: contact.id,
    label: contact.name,
    sublabel: hasCompany ? contact.role : contact.companyName,
  }))

  return (
    <RecordPickerField
      {...props}
      projectId={projectId}
      label={label ?? t("companies.contact.contact")}
      options={options}
      paging={paging}
      areOptionsCurrent={isCurrent}
      emptyMessage={
        hasCompany ? t("companies.contact.pickerEmpty") : t("companies.contact.pickerNeedsCompany")
      }
      canCreate={hasCompany}
      createRecord={(transaction, name) =>
        saveContact(transaction, null, { companyId, name, role: null, phone: null, email: null })
      }
      onValueChange={(contactId) =>
        onContactChange?.(contacts.find(({ id }) => id === contactId) ?? null)
      }
    />
  )
}
