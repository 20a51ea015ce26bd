import initSqlJs, { type Database, type SqlValue as SqlJsValue } from "sql.js"

import type { SqlConnection, SqlDriver, SqlValue } from "@/device/sql-driver"

/** Runs before each statement. Throw to inject an error; never resolve to suspend the caller. */
export type SqlInterceptor = (sql: string, parameters: SqlValue[]) => void | Promise<void>

function convertValue(value: SqlJsValue): SqlValue {
  if (value === null || typeof value === "string" || typeof value === "number") return value
  throw new Error(`Column values must be TEXT, INTEGER, REAL or NULL, got ${typeof value}`)
}

function selectRows(database: Database, sql: string, parameters: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(sql)
  try {
    statement.bind(parameters)
    const rows: SqlValue[][] = []
    while (statement.step()) rows.push(statement.get().map(convertValue))
    return rows
  } finally {
    statement.free()
  }
}

function isSchemaReadable(database: Database): boolean {
  try {
    database.exec("SELECT count(*) FROM sqlite_schema")
    return true
  } catch {
    return false
  }
}

/** Real SQLite in memory. Only committed data outlives a connection. */
export class InMemorySqlDriver implements SqlDriver {
  /** The database file as of the last close. Assign it to open a prepared or damaged database. */
  fileBytes: Uint8Array | null = null
  interceptor: SqlInterceptor | null = null

  private openDatabase: Database | null = null
  private processNumber = 1

  /** A connection that is still open is treated as belonging to a killed process. */
  async openConnection(): Promise<SqlConnection> {
    const sqlJs = await initSqlJs()
    if (this.openDatabase) this.simulateProcessDeath()
    const database = new sqlJs.Database(this.fileBytes?.slice())
    const processNumber = this.processNumber
    this.openDatabase = database

    const checkConnection = async (sql: string, parameters: SqlValue[]): Promise<void> => {
      if (processNumber === this.processNumber) await this.interceptor?.(sql, parameters)
      if (processNumber !== this.processNumber) await new Promise<never>(() => {})
      if (database !== this.openDatabase) throw new Error("The SQLite connection is closed")
    }

    return {
      executeScript: async (sql) => {
        await checkConnection(sql, [])
        database.exec(sql)
      },
      executeStatement: async (sql, parameters) => {
        await checkConnection(sql, parameters)
        return selectRows(database, sql, parameters)
      },
      close: async () => {
        if (database === this.openDatabase) this.closeDatabase()
      },
    }
  }

  /** Executes `sql` on the open connection, bypassing `interceptor` and the app's mutex. */
  selectRows(sql: string, parameters: SqlValue[] = []): SqlValue[][] {
    if (!this.openDatabase) throw new Error("selectRows requires an open connection")
    return selectRows(this.openDatabase, sql, parameters)
  }

  /** Replaces `interceptor` with one that rejects the next statement matching `pattern` once. */
  failNextStatement(pattern: RegExp, message = "disk I/O error"): void {
    this.interceptor = (sql) => {
      if (!pattern.test(sql)) return
      this.interceptor = null
      throw new Error(message)
    }
  }

  /** Drops the open transaction and TEMP objects. Calls on the old connection never settle. */
  simulateProcessDeath(): void {
    this.processNumber += 1
    this.closeDatabase()
  }

  private closeDatabase(): void {
    if (!this.openDatabase) return
    // SAVEPOINT starts a transaction when none is open, so ROLLBACK is valid in both cases.
    this.openDatabase.exec("SAVEPOINT before_close; ROLLBACK")
    // sql.js cannot export a damaged database, whose bytes are unchanged anyway.
    if (isSchemaReadable(this.openDatabase)) this.fileBytes = this.openDatabase.export()
    this.openDatabase.close()
    this.openDatabase = null
  }
}
