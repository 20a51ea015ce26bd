import type { ReactElement } from "react"

import { ContactForm } from "@/components/companies/contact-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { useContactFormSessionQuery } from "@/hooks/companies/use-form-session-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function ContactFormScreen({ route }: StackScreenProps<"ContactForm">): ReactElement {
  const { projectId, companyId, contactId = null } = route.params
  const sessionQuery = useContactFormSessionQuery(projectId, companyId, contactId)
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => (
        <ContactForm
          projectId={projectId}
          companyId={companyId}
          contactId={contactId}
          session={session}
        />
      )}
    </ScreenQueryBoundary>
  )
}
