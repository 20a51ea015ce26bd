import type { ReactElement } from "react"
import { useWatch, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { CompanyPickerField } from "@/components/companies/company-picker-field"
import { ContactPickerField } from "@/components/companies/contact-picker-field"
import { TradePickerField } from "@/components/companies/trade-picker-field"
import { DefectPinField } from "@/components/defects/defect-pin-field"
import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import type { ContactWithCompany } from "@/database/repositories/contact-repository"
import type { DefectFormInput, DefectFormValues } from "@/domain/defects/defect-form"
import type { Company } from "@/domain/entities/company"
import { useDefectSuggestionsQuery } from "@/hooks/defects/use-defect-queries"

export interface DefectFieldsProps {
  projectId: string
  form: UseFormReturn<DefectFormValues, unknown, DefectFormInput>
  hasPinField: boolean
}

/** The company and deadline come early, so that "Save and next" never carries them over unseen. */
export function DefectFields({
  projectId,
  form: { control, setValue },
  hasPinField,
}: DefectFieldsProps): ReactElement {
  const { t } = useTranslation()
  const suggestions = useDefectSuggestionsQuery(projectId).data
  const companyId = useWatch({ control, name: "companyId" })

  function handleCompanyChange(company: Company | null): void {
    if (company?.id !== companyId) setValue("contactId", "")
  }

  function handleContactChange(contact: ContactWithCompany | null): void {
    if (contact === null || contact.companyId === companyId) return
    setValue("companyId", contact.companyId)
    if (contact.companyTradeId !== null) setValue("tradeId", contact.companyTradeId)
  }

  return (
    <FormSection>
      <TextField
        control={control}
        name="title"
        label={t("defects.fields.title")}
        placeholder={t("defects.fields.titlePlaceholder")}
        suggestions={suggestions?.titles}
      />
      <TextField
        control={control}
        name="location"
        label={t("defects.fields.location")}
        placeholder={t("defects.fields.locationPlaceholder")}
        suggestions={suggestions?.locations}
      />
      <CompanyPickerField
        control={control}
        name="companyId"
        tradeName="tradeId"
        projectId={projectId}
        onCompanyChange={handleCompanyChange}
      />
      <DateField
        control={control}
        name="deadline"
        label={t("defects.fields.deadline")}
        shortcutBaseDate=""
        isClearable
      />
      {hasPinField && <DefectPinField projectId={projectId} control={control} />}
      <TextField
        control={control}
        name="description"
        label={t("defects.fields.description")}
        multiline
      />
      <TradePickerField control={control} name="tradeId" projectId={projectId} />
      <ContactPickerField
        control={control}
        name="contactId"
        projectId={projectId}
        companyId={companyId}
        onContactChange={handleContactChange}
      />
    </FormSection>
  )
}
