import { useNavigation } from "@react-navigation/native"
import ListFilter from "lucide-react-native/icons/list-filter"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AddRecordButton } from "@/components/finances/list/add-record-button"
import { CostItemRow } from "@/components/finances/list/cost-item-row"
import { FinanceListHeader } from "@/components/finances/list/finance-list-header"
import { InvoiceRow } from "@/components/finances/list/invoice-row"
import { PaymentSheet } from "@/components/finances/payment/payment-sheet"
import { PagedList } from "@/components/query/paged-list"
import { EmptyState } from "@/components/ui/empty-state"
import { FilterCapsules } from "@/components/ui/filter-capsules"
import { Separator } from "@/components/ui/separator"
import { DEFAULT_FINANCE_FILTER, listOfferedStates } from "@/domain/finances/finance-filter"
import type { ProjectTabProps } from "@/domain/project-tabs"
import { useFinanceRows } from "@/hooks/finances/use-finance-queries"

const ESTIMATED_ROW_HEIGHT = 96

export function FinancesTab({ project, request }: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [filter, setFilter] = useState({ ...DEFAULT_FINANCE_FILTER, ...request?.financeFilter })
  const [paymentInvoiceId, setPaymentInvoiceId] = useState<string | null>(null)
  const rows = useFinanceRows(project.id, filter)
  const isFiltered = filter.state !== "all" || filter.tradeId !== null || filter.companyId !== null

  const emptyState = isFiltered ? (
    <EmptyState
      icon={ListFilter}
      title={t("finances.list.noMatchesTitle")}
      actionVariant="secondary"
      action={{
        label: t("finances.list.showAll"),
        onPress: () => setFilter(DEFAULT_FINANCE_FILTER),
      }}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t("finances.list.emptyTitle")}
      message={t("finances.list.emptyMessage")}
      actionVariant="secondary"
      action={{
        label: t("finances.list.emptyAction"),
        onPress: () => navigation.navigate("InvoiceForm", { projectId: project.id }),
      }}
    />
  )

  return (
    <>
      <FilterCapsules
        options={listOfferedStates(filter.state).map((value) => ({
          value,
          label: t(`finances.filters.${value}`),
        }))}
        value={filter.state}
        onChange={(state) => setFilter({ ...filter, state })}
      />
      <PagedList
        rows={rows}
        estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
        targetRecordId={isFiltered ? undefined : request?.recordId}
        header={<FinanceListHeader project={project} filter={filter} onFilterChange={setFilter} />}
        emptyState={emptyState}
        renderRow={({ row }) => (
          <>
            {row.recordType === "cost" ? (
              <CostItemRow costItem={row} currency={project.currency} />
            ) : (
              <InvoiceRow
                invoice={row}
                currency={project.currency}
                onRecordPayment={() => setPaymentInvoiceId(row.id)}
              />
            )}
            <Separator className="ml-4" />
          </>
        )}
      />
      <AddRecordButton project={project} />
      {paymentInvoiceId !== null && (
        <PaymentSheet
          project={project}
          invoiceId={paymentInvoiceId}
          onClose={() => setPaymentInvoiceId(null)}
        />
      )}
    </>
  )
}
