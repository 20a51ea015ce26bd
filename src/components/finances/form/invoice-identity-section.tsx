import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { CompanyPickerField } from "@/components/companies/company-picker-field"
import { TradePickerField } from "@/components/companies/trade-picker-field"
import { DuplicateNumberBanner } from "@/components/finances/form/duplicate-number-banner"
import { InvoiceKindFields } from "@/components/finances/form/invoice-kind-fields"
import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"

export interface InvoiceIdentitySectionProps {
  projectId: string
}

export function InvoiceIdentitySection({ projectId }: InvoiceIdentitySectionProps): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<InvoiceFormValues>()
  return (
    <FormSection>
      <CompanyPickerField
        control={control}
        name="companyId"
        projectId={projectId}
        tradeName="tradeId"
      />
      <TradePickerField control={control} name="tradeId" projectId={projectId} />
      <TextField
        control={control}
        name="number"
        label={t("finances.fields.number")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DuplicateNumberBanner />
      <DateField control={control} name="invoiceDate" label={t("finances.fields.invoiceDate")} />
      <InvoiceKindFields />
    </FormSection>
  )
}
