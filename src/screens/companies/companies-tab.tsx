import { useNavigation } from "@react-navigation/native"
import Hammer from "lucide-react-native/icons/hammer"
import Truck from "lucide-react-native/icons/truck"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CompanyCard } from "@/components/companies/company-card"
import { PagedList } from "@/components/query/paged-list"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { ListToolbar } from "@/components/ui/list-toolbar"
import {
  createCompanyRowSource,
  type CompanySummary,
} from "@/database/repositories/company-list-repository"
import type { ProjectTabProps } from "@/domain/project-tabs"
import { useListExtentQuery, type PagedRows } from "@/hooks/use-paged-rows"

const ESTIMATED_ROW_HEIGHT = 180

export function CompaniesTab({ project, request }: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const projectId = project.id
  const rows: PagedRows<CompanySummary> = {
    queryKey: ["companyRows", projectId],
    source: createCompanyRowSource(projectId),
  }
  const companyCount = useListExtentQuery(rows, request?.recordId).data?.rowCount ?? 0

  function openNewCompanyForm(): void {
    navigation.navigate("CompanyForm", { projectId })
  }

  return (
    <>
      <PagedList
        rows={rows}
        estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
        targetRecordId={request?.recordId}
        header={
          <ListToolbar
            summary={
              companyCount > 0 ? t("projects.recordCounts.companies", { count: companyCount }) : ""
            }
            action={{
              icon: Hammer,
              label: t("trades.manage"),
              onPress: () => navigation.navigate("Trades", { projectId }),
            }}
          />
        }
        emptyState={
          <EmptyState
            icon={Truck}
            title={t("companies.emptyTitle")}
            message={t("companies.emptyMessage")}
            actionVariant="secondary"
            action={{ label: t("companies.add"), onPress: openNewCompanyForm }}
          />
        }
        renderRow={({ row: company, previousRow }) => (
          <CompanyCard
            company={company}
            currency={project.currency}
            isFirstOfTrade={company.tradeId !== previousRow?.tradeId}
            onPress={() =>
              navigation.navigate("CompanyDetail", { projectId, companyId: company.id })
            }
          />
        )}
      />
      <FloatingButton label={t("companies.newTitle")} onPress={openNewCompanyForm} />
    </>
  )
}
