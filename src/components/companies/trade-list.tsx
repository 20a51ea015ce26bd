import { useNavigation } from "@react-navigation/native"
import { FlashList } from "@shopify/flash-list"
import Hammer from "lucide-react-native/icons/hammer"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { HeadlineAmount } from "@/components/finances/headline-amount"
import { EmptyState } from "@/components/ui/empty-state"
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/ui/floating-button"
import { ListRow } from "@/components/ui/list-row"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"
import type { Project } from "@/domain/entities/project"
import type { Trade } from "@/domain/entities/trade"
import { sumCents } from "@/domain/money"
import { useFormatters } from "@/hooks/use-formatters"

export interface TradeListProps {
  project: Project
  trades: Trade[]
}

export function TradeList({ project, trades }: TradeListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatMoney } = useFormatters()
  const totalBudgetCents = sumCents(trades.map((trade) => trade.budgetCents ?? 0))

  function openForm(tradeId?: string): void {
    navigation.navigate("TradeForm", { projectId: project.id, tradeId })
  }

  return (
    <>
      <FlashList
        data={trades}
        keyExtractor={(trade) => trade.id}
        // A trade that sorts first must not be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
        ListHeaderComponent={
          totalBudgetCents > 0 ? (
            <View accessible className="items-center gap-1 p-4">
              <Text variant="secondary" tone="muted">
                {t("trades.totalBudget")}
              </Text>
              <HeadlineAmount amount={formatMoney(totalBudgetCents, project.currency)} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={Hammer}
            title={t("trades.emptyTitle")}
            message={t("trades.emptyMessage")}
            actionVariant="secondary"
            action={{ label: t("trades.add"), onPress: () => openForm() }}
          />
        }
        renderItem={({ item: { id, name, budgetCents } }) => (
          <>
            <ListRow
              label={name}
              value={
                budgetCents === null
                  ? t("trades.noBudget")
                  : formatMoney(budgetCents, project.currency)
              }
              onPress={() => openForm(id)}
            />
            <Separator className="ml-4" />
          </>
        )}
      />
      <FloatingButton label={t("trades.newTitle")} onPress={() => openForm()} />
    </>
  )
}
