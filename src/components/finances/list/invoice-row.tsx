import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { InvoiceHintList } from "@/components/finances/invoice-hint-list"
import { InvoiceStateBadge } from "@/components/finances/invoice-state-badge"
import { RecordSummary } from "@/components/finances/list/record-summary"
import { getPaymentLabels } from "@/components/finances/payment/payment-labels"
import { Capsule } from "@/components/ui/capsule"
import type { InvoiceSummary } from "@/database/repositories/finance-list-repository"
import { listInvoiceHints } from "@/domain/finances/invoice-hints"
import { getInvoiceState } from "@/domain/finances/invoice-state"
import { joinTexts } from "@/domain/join-texts"
import { useShortDateFormatter } from "@/hooks/use-short-date-formatter"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"
import { formatInvoiceState } from "@/i18n/format-invoice-state"
import { preventLineBreaks } from "@/i18n/formatters"

export interface InvoiceRowProps {
  invoice: InvoiceSummary
  currency: string
  onRecordPayment: () => void
}

export function InvoiceRow({ invoice, currency, onRecordPayment }: InvoiceRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormatters()
  const formatShortDate = useShortDateFormatter()
  const today = useToday()
  const { id: invoiceId, projectId, kind, number, companyName, dueDate } = invoice
  const state = getInvoiceState(invoice, today)
  const hints = listInvoiceHints(invoice, today)
  const paymentLabel = getPaymentLabels(kind, t).record
  const subtitleParts = [
    companyName !== null && number,
    (companyName === null || kind !== "standard") && t(`finances.kinds.${kind}`),
    invoice.openCents > 0 && dueDate !== null
      ? preventLineBreaks(t("finances.list.due", { date: formatShortDate(dueDate) }))
      : formatShortDate(invoice.invoiceDate),
  ]

  return (
    <>
      <RecordSummary
        label={joinTexts([companyName, number], ", ")}
        title={companyName ?? number}
        subtitle={joinTexts(subtitleParts)}
        amount={formatMoney(invoice.grossCents, currency)}
        badge={<InvoiceStateBadge invoice={invoice} state={state} />}
        stateText={formatInvoiceState(invoice, state, t)}
        onPress={() => navigation.navigate("InvoiceDetail", { projectId, invoiceId })}
      />
      {(state !== "paid" || hints.length > 0) && (
        <View className="-mt-2 flex-row flex-wrap items-center justify-end gap-x-3 px-4 pb-2">
          <View className="min-w-28 flex-1 flex-row flex-wrap gap-x-3 py-0.5">
            <InvoiceHintList hints={hints} currency={currency} />
          </View>
          {state !== "paid" && (
            <Capsule
              label={paymentLabel}
              aria-label={`${paymentLabel}: ${number}`}
              onPress={onRecordPayment}
            />
          )}
        </View>
      )}
    </>
  )
}
