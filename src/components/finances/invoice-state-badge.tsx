import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge, type BadgeTone } from "@/components/ui/badge"
import type { CalculatedInvoice } from "@/domain/finances/calculated-invoice"
import type { InvoiceState } from "@/domain/finances/invoice-state"
import { formatInvoiceState } from "@/i18n/format-invoice-state"

const STATE_TONES: Record<InvoiceState, BadgeTone> = {
  open: "warning",
  overdue: "destructive",
  paid: "success",
}

export interface InvoiceStateBadgeProps {
  invoice: Pick<CalculatedInvoice, "kind" | "paidCents">
  state: InvoiceState
}

export function InvoiceStateBadge({ invoice, state }: InvoiceStateBadgeProps): ReactElement {
  const { t } = useTranslation()
  return <Badge label={formatInvoiceState(invoice, state, t)} tone={STATE_TONES[state]} />
}
