import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { RemovableSection } from "@/components/finances/form/removable-section"
import { AddRow } from "@/components/form/add-row"
import { AmountField } from "@/components/form/amount-field"
import { ChoiceField } from "@/components/form/choice-field"
import { DateField } from "@/components/form/date-field"
import { PercentField } from "@/components/form/percent-field"
import { TextField } from "@/components/form/text-field"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"

const RETENTION_MODES = ["percent", "amount"] as const

export interface ReductionFieldsProps {
  currency: string
}

/** The deduction and the retention, each behind its "Add" row. */
export function ReductionFields({ currency }: ReductionFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { control, setValue } = useFormContext<InvoiceFormValues>()
  const [hasDeduction, retentionMode] = useWatch({
    control,
    name: ["hasDeduction", "retentionMode"],
  })
  const hasRetention = retentionMode !== "none"

  return (
    <>
      {hasDeduction && (
        <RemovableSection
          title={t("finances.steps.deduction")}
          onRemove={() => setValue("hasDeduction", false)}
        >
          <AmountField
            control={control}
            name="deductionAmount"
            label={t("finances.fields.deductionAmount")}
            currency={currency}
          />
          <TextField
            control={control}
            name="deductionReason"
            label={t("finances.fields.deductionReason")}
            placeholder={t("finances.form.deductionReasonPlaceholder")}
          />
        </RemovableSection>
      )}
      {hasRetention && (
        <RemovableSection
          title={t("finances.steps.retention")}
          onRemove={() => setValue("retentionMode", "none")}
        >
          <ChoiceField
            control={control}
            name="retentionMode"
            label={t("finances.fields.retentionMode")}
            options={RETENTION_MODES.map((value) => ({
              value,
              label: t(`finances.form.retentionModes.${value}`),
            }))}
          />
          {retentionMode === "percent" ? (
            <PercentField
              control={control}
              name="retentionRate"
              label={t("finances.fields.retentionRate")}
            />
          ) : (
            <AmountField
              control={control}
              name="retentionAmount"
              label={t("finances.fields.retentionAmount")}
              currency={currency}
            />
          )}
          <DateField
            control={control}
            name="retentionDueDate"
            label={t("finances.fields.retentionDueDate")}
            isClearable
          />
        </RemovableSection>
      )}
      {(!hasDeduction || !hasRetention) && (
        <View>
          {!hasDeduction && (
            <AddRow
              label={t("finances.form.addDeduction")}
              onPress={() => setValue("hasDeduction", true)}
            />
          )}
          {!hasRetention && (
            <AddRow
              label={t("finances.form.addRetention")}
              onPress={() => setValue("retentionMode", "percent")}
            />
          )}
        </View>
      )}
    </>
  )
}
