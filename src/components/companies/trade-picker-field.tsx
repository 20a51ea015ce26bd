import { type ReactElement, useMemo } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { RecordPickerField } from "@/components/companies/record-picker-field"
import type { FieldProps } from "@/components/form/field-props"
import { saveTrade } from "@/database/repositories/trade-repository"
import { useTradesQuery } from "@/hooks/companies/use-company-queries"

export interface TradePickerFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  FieldProps<TValues, TOutput>,
  "label"
> {
  projectId: string
  label?: string
}

export function TradePickerField<TValues extends FieldValues, TOutput>({
  projectId,
  label,
  ...props
}: TradePickerFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation()
  const { data: trades, isSuccess, isFetching } = useTradesQuery(projectId)
  const options = useMemo(
    () => (trades ?? []).map((trade) => ({ value: trade.id, label: trade.name })),
    [trades],
  )

  return (
    <RecordPickerField
      {...props}
      projectId={projectId}
      label={label ?? t("trades.trade")}
      options={options}
      areOptionsCurrent={isSuccess && !isFetching}
      emptyMessage={t("trades.pickerEmpty")}
      createRecord={(transaction, name) =>
        saveTrade(transaction, null, { projectId, name, budgetCents: null })
      }
    />
  )
}
