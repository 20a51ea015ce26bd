import type { ReactElement } from "react"

import { CompanyForm } from "@/components/companies/company-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { useCompanyFormSessionQuery } from "@/hooks/companies/use-form-session-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function CompanyFormScreen({ route }: StackScreenProps<"CompanyForm">): ReactElement {
  const { projectId, companyId = null } = route.params
  const sessionQuery = useCompanyFormSessionQuery(projectId, companyId)
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => <CompanyForm projectId={projectId} session={session} />}
    </ScreenQueryBoundary>
  )
}
