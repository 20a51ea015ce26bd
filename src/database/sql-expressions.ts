import { or, sql, type Placeholder, type SQL, type SQLWrapper } from "drizzle-orm"

import { defects } from "@/database/schema/defects"

/** Such as "#12 Cracked screed". */
export const DEFECT_LABEL: SQL = sql`'#' || ${defects.number} || ' ' || ${defects.title}`

/** Uses `instr`, because LIKE would treat "%" and "_" as wildcards. Undefined without `terms`. */
export function containsAnyTerm(
  columns: SQLWrapper[],
  terms: (string | Placeholder)[],
): SQL | undefined {
  return or(...columns.flatMap((column) => terms.map((term) => sql`instr(${column}, ${term})`)))
}

/** Like Drizzle's `inArray`, but binds one JSON parameter, so `values` may have any length. */
export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
}
