import type { ReactElement } from "react"
import { useFieldArray, useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AmountFields } from "@/components/finances/form/amount-fields"
import { CumulativeSubtraction } from "@/components/finances/form/cumulative-subtraction"
import { GrossModeButton } from "@/components/finances/form/gross-mode-button"
import { GrossFigures } from "@/components/finances/form/invoice-figures"
import { RemovableSection } from "@/components/finances/form/removable-section"
import { AddRow } from "@/components/form/add-row"
import { AmountField } from "@/components/form/amount-field"
import { FormSection } from "@/components/form/form-section"
import { PercentField } from "@/components/form/percent-field"
import { Banner } from "@/components/ui/banner"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"

export interface InvoiceAmountSectionProps {
  currency: string
}

export function InvoiceAmountSection({ currency }: InvoiceAmountSectionProps): ReactElement {
  const { t } = useTranslation()
  const { control, setValue } = useFormContext<InvoiceFormValues>()
  const [amountMode, hasVatAdjustment] = useWatch({
    control,
    name: ["amountMode", "hasVatAdjustment"],
  })
  const vatLines = useFieldArray({ control, name: "furtherVatLines" })
  const lineAmountName = amountMode === "gross" ? "lineGrossAmount" : "lineNetAmount"

  return (
    <FormSection title={t("finances.sections.amount")}>
      <AmountFields currency={currency} />
      {amountMode === "cumulative" ? <CumulativeSubtraction /> : <GrossModeButton />}
      {vatLines.fields.map((line, index) => {
        const lineNumber = index + 2
        return (
          <RemovableSection
            key={line.id}
            title={t("finances.form.vatLine", { lineNumber })}
            onRemove={() => vatLines.remove(index)}
          >
            <View className="flex-row flex-wrap gap-3">
              <AmountField
                control={control}
                name={`furtherVatLines.${index}.amount`}
                label={t(`finances.fields.${lineAmountName}`, { lineNumber })}
                currency={currency}
                hasSignToggle
                className="min-w-48 flex-5"
              />
              <PercentField
                control={control}
                name={`furtherVatLines.${index}.vatRate`}
                label={t("finances.fields.lineVatRate", { lineNumber })}
                className="min-w-24 flex-3"
              />
            </View>
          </RemovableSection>
        )
      })}
      {amountMode === "cumulative" && vatLines.fields.length > 0 && (
        <Banner tone="muted" message={t("finances.form.cumulativeLinesHint")} />
      )}
      <GrossFigures />
      <View>
        <AddRow
          label={t("finances.form.addVatLine")}
          onPress={() => vatLines.append({ amount: "", vatRate: "" })}
        />
        {!hasVatAdjustment && amountMode !== "gross" && (
          <AddRow
            label={t("finances.form.addVatAdjustment")}
            onPress={() => setValue("hasVatAdjustment", true)}
          />
        )}
      </View>
    </FormSection>
  )
}
