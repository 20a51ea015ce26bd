import { useMemo, type ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { DraftFormSheetBody } from "@/components/drafts/draft-form-sheet"
import { useSaveForm } from "@/components/drafts/use-save-form"
import { CalculationPanel } from "@/components/finances/calculation-panel"
import { LateDiscountBanner } from "@/components/finances/late-discount-banner"
import { getPaymentLabels } from "@/components/finances/payment/payment-labels"
import { AmountField } from "@/components/form/amount-field"
import { DateField } from "@/components/form/date-field"
import { SwitchField } from "@/components/form/switch-field"
import { AmountRow } from "@/components/ui/amount-row"
import { Text } from "@/components/ui/text"
import type { InvoiceWithRelations } from "@/database/repositories/invoice-lookup-repository"
import { recordPayment } from "@/database/repositories/invoice-repository"
import { FieldReader } from "@/domain/finances/field-reader"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import {
  createPaymentFormSchema,
  derivePaymentValues,
  readPaymentFields,
  type PaymentFieldName,
  type PaymentFormValues,
} from "@/domain/finances/payment-form"
import { applyPayment } from "@/domain/finances/payment-request"
import { isDiscountPaidLate } from "@/domain/finances/rule-violations"
import { joinTexts } from "@/domain/join-texts"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useShortDateFormatter } from "@/hooks/use-short-date-formatter"
import { useFormatters } from "@/hooks/use-formatters"

export interface PaymentFormProps {
  invoice: InvoiceWithRelations
  currency: string
  session: FormSession<PaymentFormValues>
  onSaved: () => void
}

export function PaymentForm({
  invoice,
  currency,
  session,
  onSaved,
}: PaymentFormProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney, locale } = useFormatters()
  const formatShortDate = useShortDateFormatter()
  const { form, draft } = useDraftForm({
    session,
    schema: useMemo(() => createPaymentFormSchema(invoice, locale), [invoice, locale]),
    saveRecord: async (transaction, request) => {
      await recordPayment(transaction, invoice.id, request)
      return invoice.id
    },
  })
  const saveForm = useSaveForm(draft)
  const { control } = form
  const request = useWatch({
    control,
    compute: (values: PaymentFormValues) => readPaymentFields(values, new FieldReader(locale)),
  })
  const paidInvoice = applyPayment(invoice, request)
  const isLate = isDiscountPaidLate(paidInvoice)
  const savedInvoice = isLate ? { ...paidInvoice, discountTaken: false } : paidInvoice
  const { openCents, overpaidCents } = calculateUnsignedAmounts(savedInvoice, invoice.creditedCents)
  const labels = getPaymentLabels(invoice.kind, t)

  function handleFieldChange(fieldName: PaymentFieldName): void {
    form.setValues(derivePaymentValues(invoice, form.getValues(), fieldName, locale))
  }

  function handleSave(): void {
    if (isLate) form.setValue("discountTaken", false)
    saveForm(onSaved)
  }

  return (
    <DraftFormSheetBody
      draft={draft}
      saveLabel={isLate ? t("finances.payment.saveWithoutDiscount") : undefined}
      onSave={handleSave}
    >
      <Text tone="muted" numberOfLines={2}>
        {joinTexts([invoice.number, invoice.companyName])}
      </Text>
      <AmountField
        control={control}
        name="amount"
        label={labels.amount}
        currency={currency}
        onValueChange={() => handleFieldChange("amount")}
      />
      <DateField
        control={control}
        name="date"
        label={labels.date}
        onValueChange={() => handleFieldChange("date")}
      />
      {invoice.discountBp > 0 && invoice.discountDeadline !== null && (
        <SwitchField
          control={control}
          name="discountTaken"
          label={t("finances.fields.discountTaken")}
          hint={t("finances.payment.discountHint", {
            amount: formatMoney(invoice.discountCents, currency),
            date: formatShortDate(invoice.discountDeadline),
          })}
          onValueChange={() => handleFieldChange("discountTaken")}
        />
      )}
      <LateDiscountBanner invoice={paidInvoice} />
      <CalculationPanel>
        {overpaidCents > 0 ? (
          <AmountRow
            label={t("finances.payment.overpaidAfterwards")}
            amount={formatMoney(overpaidCents, currency)}
            tone="warning"
          />
        ) : (
          <AmountRow
            label={t("finances.payment.openAfterwards")}
            amount={formatMoney(openCents, currency)}
          />
        )}
      </CalculationPanel>
    </DraftFormSheetBody>
  )
}
