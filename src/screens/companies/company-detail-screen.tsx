import Pencil from "lucide-react-native/icons/pencil"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CompanyDetails } from "@/components/companies/company-details"
import { QueryBoundary } from "@/components/query/query-boundary"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { RecordQueryBoundary } from "@/components/records/record-query-boundary"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { deleteCompany } from "@/database/repositories/company-repository"
import { useCompanySummaryQuery } from "@/hooks/companies/use-company-queries"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function CompanyDetailScreen({
  route,
  navigation,
}: StackScreenProps<"CompanyDetail">): ReactElement {
  const { t } = useTranslation()
  const { projectId, companyId } = route.params
  const projectQuery = useProjectQuery(projectId)
  const companyQuery = useCompanySummaryQuery(companyId)

  return (
    <RecordQueryBoundary query={companyQuery}>
      {(company) => (
        <Screen>
          <ScreenHeader
            title={t("companies.company")}
            right={
              <>
                <IconButton
                  icon={Pencil}
                  label={t("companies.editTitle")}
                  onPress={() => navigation.navigate("CompanyForm", { projectId, companyId })}
                />
                <DeleteRecordButton
                  projectId={projectId}
                  label={t("companies.delete")}
                  dialogTitle={t("common.deleteTitle", { name: company.name })}
                  dialogMessage={t("companies.deleteMessage")}
                  deleteRecord={(transaction) => deleteCompany(transaction, companyId)}
                />
              </>
            }
            onBack={() => navigation.goBack()}
          />
          <QueryBoundary query={projectQuery}>
            {({ currency }) => <CompanyDetails company={company} currency={currency} />}
          </QueryBoundary>
        </Screen>
      )}
    </RecordQueryBoundary>
  )
}
