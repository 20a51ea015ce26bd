import { createDatabase, type Database } from "@/database/database"
import { DELETED_FILE_LOG_SQL } from "@/database/deleted-file-log"
import { MIGRATIONS } from "@/database/migrations/migrations"
import { runSqlTransaction } from "@/database/sql-transaction"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { SqlConnection } from "@/device/sql-driver"

export type DatabaseOpenFailure = "damaged" | "newer_version" | "migration_failed"

export class DatabaseOpenError extends Error {
  readonly reason: DatabaseOpenFailure

  constructor(reason: DatabaseOpenFailure, message: string, cause?: unknown) {
    super(message, { cause })
    this.reason = reason
  }
}

/** With the default of 2,000, each search of 10,000 records would read its tables from disk again. */
const PAGE_CACHE_KIBIBYTES = 16_384

const PRAGMAS_SQL = `
PRAGMA busy_timeout = 5000;
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
PRAGMA foreign_keys = ON;
PRAGMA secure_delete = ON;
PRAGMA temp_store = MEMORY;
PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES};
`

/** Sets the pragmas, which SQLite resets on every open, and returns the schema version. */
async function configureConnection(connection: SqlConnection): Promise<number> {
  try {
    await connection.executeScript(PRAGMAS_SQL)
    const [row] = await connection.executeStatement("PRAGMA user_version", [])
    return Number(row?.[0])
  } catch (error) {
    throw new DatabaseOpenError("damaged", "The database header or schema is unreadable", error)
  }
}

async function applyMigrations(
  connection: SqlConnection,
  schemaVersion: number,
  migrations: readonly string[],
): Promise<void> {
  if (schemaVersion > migrations.length) {
    const message = `schemaVersion must be at most ${migrations.length}, got ${schemaVersion}`
    throw new DatabaseOpenError("newer_version", message)
  }
  if (schemaVersion === migrations.length) return

  try {
    await runSqlTransaction(connection, async () => {
      for (const migration of migrations.slice(schemaVersion)) {
        await connection.executeScript(migration)
      }
      await connection.executeScript(`PRAGMA user_version = ${migrations.length}`)
    })
  } catch (error) {
    const message = `Migration from schema version ${schemaVersion} to ${migrations.length} failed`
    throw new DatabaseOpenError("migration_failed", message, error)
  }
}

/** Opens and migrates the database. A failure leaves its content unchanged. */
export async function openDatabase(
  {
    sqlDriver,
    clock,
    uuidGenerator,
  }: Pick<DeviceAdapters, "sqlDriver" | "clock" | "uuidGenerator">,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const connection = await sqlDriver.openConnection()
  try {
    const schemaVersion = await configureConnection(connection)
    await applyMigrations(connection, schemaVersion, migrations)
    await connection.executeScript(DELETED_FILE_LOG_SQL)
  } catch (error) {
    await Promise.allSettled([connection.close()])
    throw error
  }
  return createDatabase(connection, clock, uuidGenerator)
}
