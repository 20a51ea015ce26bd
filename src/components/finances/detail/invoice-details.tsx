import { useNavigation, StackActions } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { AttachmentStrip } from "@/components/attachments/attachment-strip"
import { CalculationRows } from "@/components/finances/calculation-rows"
import { InvoiceFacts } from "@/components/finances/detail/invoice-facts"
import { RetentionPayoutButton } from "@/components/finances/detail/retention-payout-button"
import { SubtractionSection } from "@/components/finances/detail/subtraction-section"
import { FigureRow } from "@/components/finances/figure-row"
import { HeadlineAmount } from "@/components/finances/headline-amount"
import { InvoiceHintList } from "@/components/finances/invoice-hint-list"
import { InvoiceStateBadge } from "@/components/finances/invoice-state-badge"
import { Badge } from "@/components/ui/badge"
import { ListSection } from "@/components/ui/list-section"
import { SectionHeading } from "@/components/ui/section-heading"
import { Text } from "@/components/ui/text"
import type { InvoiceWithRelations } from "@/database/repositories/invoice-lookup-repository"
import { listCalculationSteps } from "@/domain/finances/calculation-steps"
import { getPaymentRowIndex } from "@/domain/finances/invoice-form-values"
import { listInvoiceHints } from "@/domain/finances/invoice-hints"
import { getInvoiceState } from "@/domain/finances/invoice-state"
import { useOwnerAttachmentsQuery } from "@/hooks/attachments/use-owner-attachments-query"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

export interface InvoiceDetailsProps {
  invoice: InvoiceWithRelations
  currency: string
}

export function InvoiceDetails({ invoice, currency }: InvoiceDetailsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatDate, formatMoney } = useFormatters()
  const today = useToday()
  const { id: invoiceId, projectId, kind, payments, creditedInvoice } = invoice
  const receipts = useOwnerAttachmentsQuery(invoiceId).data ?? []
  const linkedInvoices = creditedInvoice === null ? invoice.creditNotes : [creditedInvoice]

  function editPayment(paymentIndex: number): void {
    const focusedPaymentRowIndex = getPaymentRowIndex(payments, paymentIndex)
    navigation.navigate("InvoiceForm", { projectId, invoiceId, focusedPaymentRowIndex })
  }

  function openLinkedInvoice(linkedInvoiceId: string): void {
    navigation.dispatch(
      StackActions.push("InvoiceDetail", { projectId, invoiceId: linkedInvoiceId }),
    )
  }

  return (
    <ScrollView contentContainerClassName="gap-6 p-4">
      <View className="items-center gap-2">
        <Text role="heading" tone="muted" className="self-stretch text-center">
          {invoice.companyName ?? invoice.number}
        </Text>
        <HeadlineAmount amount={formatMoney(invoice.grossCents, currency)} />
        <View className="flex-row flex-wrap justify-center gap-2">
          {(kind === "progress" || kind === "final") && (
            <Badge label={t(`finances.kinds.${kind}`)} />
          )}
          {invoice.isFinalCredit && <Badge label={t("finances.kinds.final")} />}
          <InvoiceStateBadge invoice={invoice} state={getInvoiceState(invoice, today)} />
        </View>
        <View className="flex-row flex-wrap justify-center gap-x-3">
          <InvoiceHintList hints={listInvoiceHints(invoice, today)} currency={currency} />
        </View>
      </View>
      {invoice.cumulativeNetCents !== null && (
        <SubtractionSection invoice={invoice} currency={currency} />
      )}
      <ListSection title={t("finances.sections.calculation")}>
        <View className="px-4 py-2">
          <CalculationRows steps={listCalculationSteps(invoice)} currency={currency} />
        </View>
      </ListSection>
      {invoice.retainedCents > 0 && <RetentionPayoutButton invoice={invoice} currency={currency} />}
      {payments.length > 0 && (
        <ListSection
          title={t(`finances.sections.${kind === "credit_note" ? "refunds" : "payments"}`)}
        >
          {payments.map((payment, index) => (
            <FigureRow
              key={payment.id}
              label={formatDate(payment.date)}
              sublabel={
                payment.isRetentionPayout ? t("finances.payment.retentionPayout") : undefined
              }
              amount={formatMoney(payment.amountCents, currency)}
              onPress={() => editPayment(index)}
            />
          ))}
        </ListSection>
      )}
      {linkedInvoices.length > 0 && (
        <ListSection
          title={
            creditedInvoice ? t("finances.fields.creditedInvoice") : t("finances.steps.creditNotes")
          }
        >
          {linkedInvoices.map((linkedInvoice) => (
            <FigureRow
              key={linkedInvoice.id}
              label={linkedInvoice.number}
              sublabel={formatDate(linkedInvoice.invoiceDate)}
              amount={formatMoney(linkedInvoice.grossCents, currency)}
              onPress={() => openLinkedInvoice(linkedInvoice.id)}
            />
          ))}
        </ListSection>
      )}
      {receipts.length > 0 && (
        <View className="gap-2">
          <SectionHeading title={t("finances.sections.receipts")} />
          <AttachmentStrip attachments={receipts} hasGutter className="-mx-4" />
        </View>
      )}
      <InvoiceFacts invoice={invoice} currency={currency} />
      {invoice.note !== null && (
        <View className="gap-2">
          <SectionHeading title={t("finances.fields.note")} />
          <Text selectable>{invoice.note}</Text>
        </View>
      )}
    </ScrollView>
  )
}
