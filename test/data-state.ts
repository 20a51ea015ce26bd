import { createHash } from "node:crypto"

import type { SqlValue } from "@/device/sql-driver"
import type { FakeAdapters } from "@test/fakes/create-fake-adapters"

/** A device's data, independent of the names of its files. */
export interface DataState {
  /** Every table except `settings`, with its rows in the order of insertion. */
  rowsByTable: Record<string, SqlValue[][]>
  /** Per attachment id, the digests of its file and thumbnail. A missing file has "missing". */
  fileDigests: Record<string, string[]>
}

export function listColumnsByTable({ sqlDriver }: FakeAdapters): Map<string, string[]> {
  const rows = sqlDriver.selectRows(`
    SELECT tables.name, group_concat(columns.name)
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND tables.name NOT LIKE 'sqlite%' GROUP BY tables.name`)
  return new Map(rows.map(([table, columns]) => [String(table), String(columns).split(",")]))
}

function listFileUrisByAttachment({ sqlDriver }: FakeAdapters): [string, string[]][] {
  return sqlDriver
    .selectRows("SELECT id, file_uri, thumbnail_uri FROM attachments")
    .map(([id, ...fileUris]) => [String(id), fileUris.filter((uri) => uri !== null).map(String)])
}

function calculateFileDigest({ fileStore }: FakeAdapters, fileUri: string): string {
  const uri = fileStore.dataDirectoryUri + fileUri
  if (!fileStore.hasFile(uri)) return "missing"
  return createHash("sha256").update(fileStore.getFileBytes(uri)).digest("hex")
}

/** Every device has the same schema, and reading it takes as long as reading all rows. */
let columnsByTable: Map<string, string[]> | undefined

export function readDataState(adapters: FakeAdapters): DataState {
  const state: DataState = { rowsByTable: {}, fileDigests: {} }
  columnsByTable ??= listColumnsByTable(adapters)
  for (const [table, columns] of columnsByTable) {
    if (table === "settings") continue
    const selectedColumns = columns.filter((column) => !column.endsWith("_uri"))
    state.rowsByTable[table] = adapters.sqlDriver.selectRows(
      `SELECT "${selectedColumns.join('", "')}" FROM ${table} ORDER BY rowid`,
    )
  }
  for (const [id, fileUris] of listFileUrisByAttachment(adapters)) {
    state.fileDigests[id] = fileUris.map((fileUri) => calculateFileDigest(adapters, fileUri))
  }
  return state
}

/** Returns every cache file, and every data file that no row names. */
export function listLeftoverFiles(adapters: FakeAdapters): string[] {
  const { fileStore } = adapters
  const referencedUris = listFileUrisByAttachment(adapters).flatMap(([, fileUris]) => fileUris)
  const dataPaths = fileStore.listFilePaths(fileStore.dataDirectoryUri)
  return [
    ...dataPaths.filter((path) => !referencedUris.includes(path)),
    ...fileStore.listFilePaths(fileStore.cacheDirectoryUri),
  ]
}
