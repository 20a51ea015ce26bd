import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Text, type Tone } from "@/components/ui/text"
import type { InvoiceHint } from "@/domain/finances/invoice-hints"
import { useShortDateFormatter } from "@/hooks/use-short-date-formatter"
import { useFormatters } from "@/hooks/use-formatters"

const HINT_TONES: Record<InvoiceHint["name"], Tone> = {
  outdated: "warning",
  open: "default",
  owed: "default",
  saveUntil: "success",
  overpaid: "warning",
  retained: "muted",
  saved: "muted",
}

export interface InvoiceHintListProps {
  hints: InvoiceHint[]
  currency: string
}

export function InvoiceHintList({ hints, currency }: InvoiceHintListProps): ReactNode {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const formatShortDate = useShortDateFormatter()
  return hints.map(({ name, cents = 0, date }) => (
    <Text key={name} variant="secondary" tone={HINT_TONES[name]} isTabular className="shrink">
      {t(`finances.hints.${name}`, {
        amount: formatMoney(cents, currency),
        date: date && formatShortDate(date),
      })}
    </Text>
  ))
}
