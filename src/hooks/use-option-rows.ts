import { keepPreviousData } from "@tanstack/react-query"
import { useState } from "react"

import type { Executor } from "@/database/database"
import type { OptionRequest } from "@/database/option-rows"
import type { ListKey } from "@/hooks/query-keys"
import { useDatabaseQuery } from "@/hooks/use-database-query"

const PAGE_ROW_COUNT = 50

export interface OptionRows<Row> {
  rows: Row[]
  /** False while `rows` is loading or outdated, and after a failure. */
  isCurrent: boolean
  /** For the `paging` prop of a picker. */
  paging: { onQueryChange: (query: string) => void; onEndReached: () => void }
}

/** Reads the records of a picker one page at a time, so opening a form does not load them all. */
export function useOptionRows<Row>(
  listKey: ListKey,
  selectedId: string | null,
  listRows: (executor: Executor, request: OptionRequest) => Promise<Row[]>,
): OptionRows<Row> {
  const [query, setQuery] = useState("")
  const [limit, setLimit] = useState(PAGE_ROW_COUNT)
  const request = { query, limit, selectedId }
  const {
    data: rows = [],
    isSuccess,
    isFetching,
    isPlaceholderData,
  } = useDatabaseQuery(
    ["optionRows", listKey, request],
    (executor) => listRows(executor, request),
    { placeholderData: keepPreviousData },
  )

  function loadNextPage(): void {
    if (rows.length >= limit) setLimit(limit + PAGE_ROW_COUNT)
  }

  return {
    rows,
    isCurrent: isSuccess && !isFetching && !isPlaceholderData,
    paging: { onQueryChange: setQuery, onEndReached: loadNextPage },
  }
}
