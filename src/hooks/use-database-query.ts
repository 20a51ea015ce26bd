import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query"
import { use } from "react"

import type { Executor } from "@/database/database"
import type { QueryDataByName, QueryKey, QueryName } from "@/hooks/query-keys"
import { VisibilityRefContext } from "@/hooks/use-is-visible"
import { useServiceContext } from "@/hooks/use-service-context"

export type DatabaseQueryOptions<Data> = { enabled?: boolean } & Pick<
  UseQueryOptions<Data>,
  "placeholderData" | "gcTime" | "staleTime"
>

/** Reads from the database. A hidden screen keeps its data and refetches when it is visible again. */
export function useDatabaseQuery<Name extends QueryName, Data extends QueryDataByName[Name]>(
  queryKey: QueryKey<Name>,
  readData: (executor: Executor) => Promise<Data>,
  { enabled = true, ...options }: DatabaseQueryOptions<Data> = {},
): UseQueryResult<Data> {
  const { database } = useServiceContext()
  const isVisibleRef = use(VisibilityRefContext)
  return useQuery<Data>({
    ...options,
    queryKey,
    queryFn: () => database.runRead(readData),
    enabled: () => enabled && isVisibleRef.current,
  })
}
