import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"

import { ErrorState } from "@/components/ui/error-state"
import { LoadingState } from "@/components/ui/loading-state"

export interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>
  /** False for a section under another one that shows the spinner. */
  hasSpinner?: boolean
  children: (data: Data) => ReactNode
}

/** Renders a query's loading state, its error state or its data. */
export function QueryBoundary<Data>({
  query,
  hasSpinner = true,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />
  if (query.isPending) return hasSpinner && <LoadingState />
  return children(query.data)
}
