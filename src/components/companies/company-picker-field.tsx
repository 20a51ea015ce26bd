import type { ReactElement } from "react"
import { type FieldPathByValue, type FieldValues, useController, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { RecordPickerField } from "@/components/companies/record-picker-field"
import type { FieldProps } from "@/components/form/field-props"
import { saveCompany } from "@/database/repositories/company-repository"
import type { Company } from "@/domain/entities/company"
import { useCompanyOptions, useTradesQuery } from "@/hooks/companies/use-company-queries"

export interface CompanyPickerFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  FieldProps<TValues, TOutput>,
  "label" | "onValueChange"
> {
  projectId: string
  label?: string
  /** The form's trade field. It follows the trade of the selected company. */
  tradeName?: FieldPathByValue<TValues, string>
  /** Receives null when the field is cleared or the company was created in the picker. */
  onCompanyChange?: (company: Company | null) => void
}

export function CompanyPickerField<TValues extends FieldValues, TOutput>({
  projectId,
  label,
  tradeName,
  onCompanyChange,
  ...props
}: CompanyPickerFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation()
  const selectedCompanyId = useWatch({ control: props.control, name: props.name })
  const {
    rows: companies,
    isCurrent,
    paging,
  } = useCompanyOptions(projectId, selectedCompanyId || null)
  const { data: trades } = useTradesQuery(projectId)
  // A hook cannot be conditional, so without `tradeName` it binds the company field and is unused.
  const tradeController = useController({ control: props.control, name: tradeName ?? props.name })
  const tradeField = tradeName === undefined ? undefined : tradeController.field

  const tradeNamesById = new Map(trades?.map((trade) => [trade.id, trade.name]))
  const options = companies.map((company) => ({
    value: company.id,
    label: company.name,
    sublabel: company.tradeId && tradeNamesById.get(company.tradeId),
  }))

  function handleValueChange(companyId: string): void {
    const company = companies.find(({ id }) => id === companyId) ?? null
    const previousCompany = companies.find(({ id }) => id === selectedCompanyId)
    if (company?.tradeId) tradeField?.onChange(company.tradeId)
    else if (tradeField?.value === previousCompany?.tradeId) tradeField?.onChange("")
    onCompanyChange?.(company)
  }

  return (
    <RecordPickerField
      {...props}
      projectId={projectId}
      label={label ?? t("companies.company")}
      options={options}
      paging={paging}
      areOptionsCurrent={isCurrent}
      emptyMessage={t("companies.pickerEmpty")}
      createRecord={(transaction, name) =>
        saveCompany(transaction, null, {
          projectId,
          name,
          tradeId: null,
          address: null,
          note: null,
        })
      }
      onValueChange={handleValueChange}
    />
  )
}
