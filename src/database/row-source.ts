import type { Executor } from "@/database/database"

export interface RowRange {
  offset: number
  limit: number
}

/** A filtered list in a fixed order, read one page at a time. */
export interface RowSource<Row> {
  countRows(executor: Executor): Promise<number>
  listRows(executor: Executor, range: RowRange): Promise<Row[]>
  /** Returns the index of the row that shows `recordId`, or null when no row does. */
  findRowIndex?(executor: Executor, recordId: string): Promise<number | null>
}
