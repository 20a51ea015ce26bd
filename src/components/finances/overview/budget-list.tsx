import { useNavigation } from "@react-navigation/native"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import Hammer from "lucide-react-native/icons/hammer"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ProjectBudgetSummary } from "@/components/finances/overview/project-budget-summary"
import { TradeBudgetRow } from "@/components/finances/overview/trade-budget-row"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { Project } from "@/domain/entities/project"
import { sortByRelevance, sumBudgetUsages, type TradeBudgetUsage } from "@/domain/finances/budget"
import { NO_TRADE } from "@/domain/finances/finance-filter"
import { useOpenFinanceList } from "@/hooks/finances/use-open-finance-list"

const COLLAPSED_TRADE_COUNT = 5

export interface BudgetListProps {
  project: Project
  usages: TradeBudgetUsage[]
}

export function BudgetList({ project, usages }: BudgetListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openFinanceList = useOpenFinanceList(project.id)
  const [maxTradeCount, setMaxTradeCount] = useState(COLLAPSED_TRADE_COUNT)
  const projectUsage = sumBudgetUsages(usages)
  const hasBudget = projectUsage.budgetCents !== null
  const hasTrades = usages.some((usage) => usage.tradeId !== null)
  const shownUsages = hasTrades ? sortByRelevance(usages).slice(0, maxTradeCount) : []

  return (
    <ListSection title={t("finances.overview.budget")}>
      {hasBudget && <ProjectBudgetSummary usage={projectUsage} currency={project.currency} />}
      {shownUsages.map((usage) => (
        <TradeBudgetRow
          key={usage.tradeId ?? NO_TRADE}
          usage={usage}
          currency={project.currency}
          onPress={() => openFinanceList({ tradeId: usage.tradeId ?? NO_TRADE })}
        />
      ))}
      {usages.length > maxTradeCount && (
        <ListRow
          icon={ChevronDown}
          label={t("finances.overview.showAllTrades")}
          hasChevron={false}
          onPress={() => setMaxTradeCount(Infinity)}
        />
      )}
      <ListRow
        icon={Hammer}
        label={hasBudget ? t("trades.manage") : t("finances.overview.setBudgets")}
        onPress={() => navigation.navigate("Trades", { projectId: project.id })}
      />
    </ListSection>
  )
}
