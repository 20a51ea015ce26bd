import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CalculationPanel } from "@/components/finances/calculation-panel"
import { CalculationRows } from "@/components/finances/calculation-rows"
import { AmountRow } from "@/components/ui/amount-row"
import { listDueSteps, listGrossSteps, listOpenSteps } from "@/domain/finances/calculation-steps"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"

// The read-only figures of the invoice form. Each stands under the fields that change it.

export function GrossFigures(): ReactElement {
  const { project, invoice } = useInvoicePreview()
  return (
    <CalculationPanel>
      <CalculationRows steps={listGrossSteps(invoice)} currency={project.currency} />
    </CalculationPanel>
  )
}

export function DiscountFigures(): ReactElement | null {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { project, invoice } = useInvoicePreview()
  if (invoice.discountBp === 0) return null

  const { dueCents } = calculateUnsignedAmounts(
    { ...invoice, discountTaken: true },
    invoice.creditedCents,
  )
  return (
    <CalculationPanel>
      <AmountRow
        label={t("finances.form.discountAmount")}
        amount={formatMoney(invoice.discountCents, project.currency)}
      />
      <AmountRow
        label={t("finances.form.dueWithDiscount")}
        amount={formatMoney(dueCents, project.currency)}
      />
    </CalculationPanel>
  )
}

export function DueFigures(): ReactElement {
  const { project, invoice } = useInvoicePreview()
  const openSteps = invoice.paidCents > 0 ? listOpenSteps(invoice) : []
  return (
    <CalculationPanel>
      <CalculationRows
        steps={[...listDueSteps(invoice), ...openSteps]}
        currency={project.currency}
      />
    </CalculationPanel>
  )
}
