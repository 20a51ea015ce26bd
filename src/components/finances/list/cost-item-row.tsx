import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RecordSummary } from "@/components/finances/list/record-summary"
import { Badge } from "@/components/ui/badge"
import type { CostItemSummary } from "@/database/repositories/finance-list-repository"
import { useShortDateFormatter } from "@/hooks/use-short-date-formatter"
import { useFormatters } from "@/hooks/use-formatters"

export interface CostItemRowProps {
  costItem: CostItemSummary
  currency: string
}

export function CostItemRow({ costItem, currency }: CostItemRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormatters()
  const formatShortDate = useShortDateFormatter()
  const { id: costItemId, projectId, title, category, date } = costItem

  return (
    <RecordSummary
      label={title}
      title={title}
      subtitle={`${t(`finances.categories.${category}`)} · ${formatShortDate(date)}`}
      amount={formatMoney(costItem.grossCents, currency)}
      badge={<Badge label={t("finances.states.paid")} tone="success" />}
      stateText={t("finances.states.paid")}
      onPress={() => navigation.navigate("CostForm", { projectId, costItemId })}
    />
  )
}
