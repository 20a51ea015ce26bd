import type { SqlConnection } from "@/device/sql-driver"

export async function runSqlTransaction<Result>(
  connection: SqlConnection,
  callback: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeScript("BEGIN IMMEDIATE")
    const result = await callback()
    await connection.executeScript("COMMIT")
    return result
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await Promise.allSettled([connection.executeScript("ROLLBACK")])
    throw error
  }
}
