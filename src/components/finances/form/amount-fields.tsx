import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AmountField } from "@/components/form/amount-field"
import { PercentField } from "@/components/form/percent-field"
import { AMOUNT_FIELD_NAMES, type AmountFormValues } from "@/domain/finances/amount-form-values"

export interface AmountFieldsProps {
  currency: string
}

/** The amount, VAT rate and VAT adjustment of the surrounding invoice or cost form. */
export function AmountFields({ currency }: AmountFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<AmountFormValues>()
  const [amountMode, hasVatAdjustment] = useWatch({
    control,
    name: ["amountMode", "hasVatAdjustment"],
  })
  const fieldName = AMOUNT_FIELD_NAMES[amountMode]

  return (
    <>
      <View className="flex-row gap-3">
        <AmountField
          key={fieldName}
          control={control}
          name={fieldName}
          label={t(`finances.fields.${fieldName}`)}
          currency={currency}
          className="flex-5"
        />
        <PercentField
          control={control}
          name="vatRate"
          label={t("finances.fields.vatRate")}
          className="flex-3"
        />
      </View>
      {hasVatAdjustment && amountMode !== "gross" && (
        <AmountField
          control={control}
          name="vatAdjustment"
          label={t("finances.fields.vatAdjustment")}
          hint={t("finances.form.vatAdjustmentHint")}
          currency={currency}
          hasSignToggle
        />
      )}
    </>
  )
}
