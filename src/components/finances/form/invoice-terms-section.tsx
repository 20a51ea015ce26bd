import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DiscountFigures } from "@/components/finances/form/invoice-figures"
import { ReductionFields } from "@/components/finances/form/reduction-fields"
import { AddRow } from "@/components/form/add-row"
import { AmountField } from "@/components/form/amount-field"
import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import { PercentField } from "@/components/form/percent-field"
import { TextField } from "@/components/form/text-field"
import { hasDiscountInput, type InvoiceFormValues } from "@/domain/finances/invoice-form-values"

export interface InvoiceTermsSectionProps {
  currency: string
}

export function InvoiceTermsSection({ currency }: InvoiceTermsSectionProps): ReactElement | null {
  const { t } = useTranslation()
  const { control, setValue } = useFormContext<InvoiceFormValues>()
  const [kind, invoiceDate, dueDate, discountRate, hasDiscountBasis] = useWatch({
    control,
    name: ["kind", "invoiceDate", "dueDate", "discountRate", "hasDiscountBasis"],
  })
  const hasDiscount = useWatch({ control, compute: hasDiscountInput })
  if (kind === "credit_note") return null

  return (
    <FormSection title={t("finances.sections.terms")}>
      <DateField
        control={control}
        name="dueDate"
        label={t("finances.fields.dueDate")}
        hint={dueDate !== "" && dueDate < invoiceDate ? t("finances.form.dueDateEarly") : undefined}
        isClearable
        shortcutBaseDate={invoiceDate}
      />
      <PercentField
        control={control}
        name="discountRate"
        label={t("finances.fields.discountRate")}
      />
      {hasDiscount && (
        <>
          <DateField
            control={control}
            name="discountDeadline"
            label={t("finances.fields.discountDeadline")}
            isClearable
            shortcutBaseDate={invoiceDate}
          />
          <TextField
            control={control}
            name="discountRecipient"
            label={t("finances.fields.discountRecipient")}
            autoCapitalize="words"
          />
        </>
      )}
      {hasDiscountBasis && (
        <AmountField
          control={control}
          name="discountBasis"
          label={t("finances.fields.discountBasis")}
          hint={t("finances.form.discountBasisHint")}
          currency={currency}
        />
      )}
      <DiscountFigures />
      {!hasDiscountBasis && discountRate !== "" && (
        <AddRow
          label={t("finances.form.addDiscountBasis")}
          onPress={() => setValue("hasDiscountBasis", true)}
        />
      )}
      <ReductionFields currency={currency} />
    </FormSection>
  )
}
