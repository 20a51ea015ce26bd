import { eq, type SQL } from "drizzle-orm"
import type { SQLiteColumn } from "drizzle-orm/sqlite-core"

import { containsAnyTerm } from "@/database/sql-expressions"
import { buildSearchTerms } from "@/domain/search-text"

/** The rows that a picker needs: the first `limit` matches of `query`, and its selected row. */
export interface OptionRequest {
  query: string
  limit: number
  selectedId: string | null
}

export interface OptionSource<Row> {
  id: SQLiteColumn
  searchTextColumns: SQLiteColumn[]
  selectRows: (condition: SQL | undefined, limit: number) => Promise<Row[]>
}

export async function listOptionRows<Row extends { id: string }>(
  { query, limit, selectedId }: OptionRequest,
  { id, searchTextColumns, selectRows }: OptionSource<Row>,
): Promise<Row[]> {
  const rows = await selectRows(containsAnyTerm(searchTextColumns, buildSearchTerms(query)), limit)
  if (selectedId === null || rows.some((row) => row.id === selectedId)) return rows
  return [...rows, ...(await selectRows(eq(id, selectedId), 1))]
}
