import { useNavigation } from "@react-navigation/native"
import Hammer from "lucide-react-native/icons/hammer"
import Truck from "lucide-react-native/icons/truck"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CompanyCard } from "@/components/companies/company-card"
import { PagedList } from "@/components/query/paged-list"
import { Capsule } from "@/components/ui/capsule"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { createCompanyRowSource } from "@/database/repositories/company-list-repository"
import type { ProjectTabProps } from "@/domain/project-tabs"

const ESTIMATED_ROW_HEIGHT = 180

export function CompaniesTab({ project, request }: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const projectId = project.id

  function openNewCompanyForm(): void {
    navigation.navigate("CompanyForm", { projectId })
  }

  return (
    <>
      <PagedList
        rows={{ queryKey: ["companyRows", projectId], source: createCompanyRowSource(projectId) }}
        estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
        targetRecordId={request?.recordId}
        header={
          <Capsule
            icon={Hammer}
            label={t("trades.manage")}
            className="mx-4 self-start"
            onPress={() => navigation.navigate("Trades", { projectId })}
          />
        }
        emptyState={
          <EmptyState
            icon={Truck}
            title={t("companies.emptyTitle")}
            message={t("companies.emptyMessage")}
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
