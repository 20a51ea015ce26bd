import type { UseQueryResult } from "@tanstack/react-query"

import type { RowSource } from "@/database/row-source"
import type { ListKey } from "@/hooks/query-keys"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export const PAGE_ROW_COUNT = 40
/** A page that is scrolled out of view stays cached, so scrolling back shows no placeholders. */
const PAGE_CACHE_DURATION_MS = 60_000

/** A row source with the key that identifies it and its filter. */
export interface PagedRows<Row> {
  queryKey: ListKey
  source: RowSource<Row>
}

export interface ListExtent {
  rowCount: number
  targetIndex: number | null
}

export interface LoadedRow<Row> {
  query: UseQueryResult<Row[]>
  /** Undefined until the page is loaded. */
  row: Row | undefined
  previousRow: Row | undefined
}

export function useListExtentQuery<Row>(
  { queryKey, source }: PagedRows<Row>,
  targetRecordId: string | undefined,
): UseQueryResult<ListExtent> {
  return useDatabaseQuery(["listExtent", queryKey, targetRecordId], async (executor) => ({
    rowCount: await source.countRows(executor),
    targetIndex:
      targetRecordId && source.findRowIndex
        ? await source.findRowIndex(executor, targetRecordId)
        : null,
  }))
}

/** Loads the page that contains `rowIndex`. All rows of a page share one query. */
export function usePagedRow<Row>(
  { queryKey, source }: PagedRows<Row>,
  rowIndex: number,
): LoadedRow<Row> {
  const pageIndex = Math.floor(rowIndex / PAGE_ROW_COUNT)
  // A page starts one row early, so that its first row can tell whether it begins a new group.
  const offset = Math.max(pageIndex * PAGE_ROW_COUNT - 1, 0)
  const query = useDatabaseQuery(
    ["listPage", queryKey, pageIndex],
    (executor) => source.listRows(executor, { offset, limit: PAGE_ROW_COUNT + 1 }),
    { gcTime: PAGE_CACHE_DURATION_MS },
  )
  return {
    query,
    row: query.data?.[rowIndex - offset],
    previousRow: query.data?.[rowIndex - offset - 1],
  }
}
