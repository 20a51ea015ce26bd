export type SqlValue = string | number | null

export interface SqlConnection {
  /** Executes one or more statements that take no parameters and return no rows. */
  executeScript(sql: string): Promise<void>
  /** Executes one statement and returns each row as an array in column order. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>
  close(): Promise<void>
}

/** The database file lies directly in `FileStore.dataDirectoryUri`. */
export const DATABASE_FILE_NAME = "baufolio.db"

export interface SqlDriver {
  openConnection(): Promise<SqlConnection>
}
