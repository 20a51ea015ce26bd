import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Capsule } from "@/components/ui/capsule"
import { OptionPickerSheet } from "@/components/ui/option-picker-sheet"
import { ALL_TRADES, NO_TRADE } from "@/domain/finances/finance-filter"
import { useTradesQuery } from "@/hooks/companies/use-trades-query"

export interface TradeFilterProps {
  projectId: string
  /** A trade's id, `ALL_TRADES` or `NO_TRADE`. */
  value: string
  onChange: (value: string) => void
}

export function TradeFilter({ projectId, value, onChange }: TradeFilterProps): ReactElement {
  const { t } = useTranslation()
  const trades = useTradesQuery(projectId).data ?? []
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const options = [
    { value: ALL_TRADES, label: t("finances.filters.allTrades") },
    ...trades.map((trade) => ({ value: trade.id, label: trade.name })),
    { value: NO_TRADE, label: t("finances.filters.noTrade") },
  ]
  const valueText = options.find((option) => option.value === value)?.label ?? t("trades.trade")

  return (
    <>
      <Capsule
        label={valueText}
        aria-label={t("finances.filters.byTrade")}
        aria-valuetext={valueText}
        trailingIcon={ChevronDown}
        isSelected={value !== ALL_TRADES}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionPickerSheet
        isOpen={isSheetOpen}
        title={t("finances.filters.byTrade")}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
