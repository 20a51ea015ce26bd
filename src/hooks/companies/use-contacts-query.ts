import type { UseQueryResult } from "@tanstack/react-query"

import {
  type ContactWithCompany,
  listProjectContacts,
} from "@/database/repositories/contact-repository"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export function useContactsQuery(projectId: string): UseQueryResult<ContactWithCompany[]> {
  return useDatabaseQuery(["contacts", projectId], (executor) =>
    listProjectContacts(executor, projectId),
  )
}
