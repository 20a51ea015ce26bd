import type { ReactElement } from "react"
import { useFieldArray, useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DiscountTakenField } from "@/components/finances/form/discount-taken-field"
import { DueFigures } from "@/components/finances/form/invoice-figures"
import { RemovableSection } from "@/components/finances/form/removable-section"
import { getPaymentLabels } from "@/components/finances/payment/payment-labels"
import { AddRow } from "@/components/form/add-row"
import { AmountField } from "@/components/form/amount-field"
import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import {
  EMPTY_PAYMENT_ROW,
  hasDiscountInput,
  isBlankPaymentRow,
  startsWithOrdinaryPayment,
  type InvoiceFormValues,
} from "@/domain/finances/invoice-form-values"
import { useToday } from "@/hooks/use-today"

export interface InvoicePaymentsSectionProps {
  currency: string
  focusedRowIndex: number | undefined
}

/** Gives the fields of each further row a label of their own, such as "Paid amount 2". */
function appendRowNumber(label: string, rowIndex: number): string {
  return rowIndex === 0 ? label : `${label} ${rowIndex + 1}`
}

export function InvoicePaymentsSection({
  currency,
  focusedRowIndex,
}: InvoicePaymentsSectionProps): ReactElement | null {
  const { t } = useTranslation()
  const today = useToday()
  const { control, getValues, setValue } = useFormContext<InvoiceFormValues>()
  const payments = useFieldArray({ control, name: "payments" })
  const [kind, creditedInvoiceId, rows] = useWatch({
    control,
    name: ["kind", "creditedInvoiceId", "payments"],
  })
  const hasDiscount = useWatch({ control, compute: hasDiscountInput })
  const labels = getPaymentLabels(kind, t)
  const isEmpty = rows.length === 1 && rows.every(isBlankPaymentRow)
  if (kind === "credit_note" && creditedInvoiceId !== "" && isEmpty) return null

  function removeRow(index: number): void {
    if (index > 0 || startsWithOrdinaryPayment(rows.slice(1))) payments.remove(index)
    else payments.update(0, EMPTY_PAYMENT_ROW)
  }

  function fillEmptyDate(index: number, amount: string): void {
    const isDateMissing = amount !== "" && getValues(`payments.${index}.date`) === ""
    if (isDateMissing) setValue(`payments.${index}.date`, today)
  }

  return (
    <FormSection>
      {payments.fields.map((row, index) => (
        <RemovableSection
          key={row.id}
          title={
            row.isRetentionPayout
              ? t("finances.payment.retentionPayout")
              : appendRowNumber(labels.title, index)
          }
          onRemove={isEmpty ? undefined : () => removeRow(index)}
        >
          <DateField
            control={control}
            name={`payments.${index}.date`}
            label={appendRowNumber(labels.date, index)}
            hint={(rows[index]?.date ?? "") > today ? t("finances.form.dateInFuture") : undefined}
            isClearable
          />
          <AmountField
            control={control}
            name={`payments.${index}.amount`}
            label={appendRowNumber(labels.amount, index)}
            currency={currency}
            autoFocus={index === focusedRowIndex}
            onValueChange={(amount) => fillEmptyDate(index, amount)}
          />
        </RemovableSection>
      ))}
      {!isEmpty && <AddRow label={labels.add} onPress={() => payments.append(EMPTY_PAYMENT_ROW)} />}
      {kind !== "credit_note" && hasDiscount && <DiscountTakenField />}
      <DueFigures />
    </FormSection>
  )
}
