import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"

import { ErrorState } from "@/components/ui/error-state"
import { LoadingState } from "@/components/ui/loading-state"

export interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

/** Renders a query's loading state, its error state or its data. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />
  if (query.isPending) return <LoadingState />
  return children(query.data)
}
