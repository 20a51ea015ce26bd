import { Fragment, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { AmountRow } from "@/components/ui/amount-row"
import { Separator } from "@/components/ui/separator"
import type { CalculationStep } from "@/domain/finances/calculation-steps"
import { useFormatters } from "@/hooks/use-formatters"

export interface CalculationRowsProps {
  steps: CalculationStep[]
  currency: string
}

/** One row per step, with a hairline above each total. */
export function CalculationRows({ steps, currency }: CalculationRowsProps): ReactNode {
  const { t } = useTranslation()
  const { formatMoney, formatPercent } = useFormatters()
  return steps.map(({ name, cents, rateBp = 0, isTotal }, index) => (
    <Fragment key={`${name}:${rateBp}`}>
      {isTotal && index > 0 && <Separator className="my-1" />}
      <AmountRow
        label={t(`finances.steps.${name}`, { rate: formatPercent(rateBp) })}
        amount={formatMoney(cents, currency)}
        tone={name === "overpaid" ? "warning" : undefined}
        isTotal={isTotal}
      />
    </Fragment>
  ))
}
