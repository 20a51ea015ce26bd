import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"
import { useEffect, useState } from "react"

import { searchRecords } from "@/database/repositories/search-repository"
import { isSearchableQuery, type SearchGroup } from "@/domain/search/search-results"
import { useDatabaseQuery } from "@/hooks/use-database-query"

const DEBOUNCE_MS = 250

export interface SearchResponse {
  query: string
  groups: SearchGroup[]
}

/** Yields null while `typedQuery` is too short. */
export function useSearchQuery(typedQuery: string): UseQueryResult<SearchResponse | null> {
  const [query, setQuery] = useState(typedQuery)
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [typedQuery])

  return useDatabaseQuery(
    ["search", query],
    async (executor): Promise<SearchResponse | null> =>
      isSearchableQuery(query) ? { query, groups: await searchRecords(executor, query) } : null,
    { placeholderData: keepPreviousData },
  )
}
