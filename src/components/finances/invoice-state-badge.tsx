import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Badge, type BadgeTone } from "@/components/ui/badge"
import type { InvoiceKind } from "@/domain/entities/invoice"
import type { InvoiceState } from "@/domain/finances/invoice-state"
import { formatInvoiceState } from "@/i18n/format-invoice-state"

const STATE_TONES: Record<InvoiceState, BadgeTone> = {
  open: "warning",
  overdue: "destructive",
  paid: "success",
}

export interface InvoiceStateBadgeProps {
  kind: InvoiceKind
  state: InvoiceState
}

export function InvoiceStateBadge({ kind, state }: InvoiceStateBadgeProps): ReactElement {
  const { t } = useTranslation()
  return <Badge label={formatInvoiceState(kind, state, t)} tone={STATE_TONES[state]} />
}
