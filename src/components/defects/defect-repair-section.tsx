import type { ReactElement } from "react"
import { useWatch, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { CompanyPickerField } from "@/components/companies/company-picker-field"
import { ContactPickerField } from "@/components/companies/contact-picker-field"
import { TradePickerField } from "@/components/companies/trade-picker-field"
import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import type { ContactWithCompany } from "@/database/repositories/contact-repository"
import type { DefectFormInput, DefectFormValues } from "@/domain/defects/defect-form"
import type { Company } from "@/domain/entities/company"

export interface DefectRepairSectionProps {
  projectId: string
  form: UseFormReturn<DefectFormValues, unknown, DefectFormInput>
}

/** The form's company, trade, contact and deadline. */
export function DefectRepairSection({
  projectId,
  form: { control, setValue },
}: DefectRepairSectionProps): ReactElement {
  const { t } = useTranslation()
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
    <FormSection title={t("defects.fields.repair")}>
      <CompanyPickerField
        control={control}
        name="companyId"
        tradeName="tradeId"
        projectId={projectId}
        onCompanyChange={handleCompanyChange}
      />
      <TradePickerField control={control} name="tradeId" projectId={projectId} />
      <ContactPickerField
        control={control}
        name="contactId"
        projectId={projectId}
        companyId={companyId}
        onContactChange={handleContactChange}
      />
      <DateField
        control={control}
        name="deadline"
        label={t("defects.fields.deadline")}
        shortcutBaseDate=""
        isClearable
      />
    </FormSection>
  )
}
