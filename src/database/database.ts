import { Mutex } from "async-mutex"
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy"

import { runSqlTransaction } from "@/database/sql-transaction"
import type { Clock } from "@/device/clock"
import type { SqlConnection, SqlValue } from "@/device/sql-driver"
import type { UuidGenerator } from "@/device/uuid-generator"

/** The first parameter of a repository function that reads. */
export type Executor = Omit<SqliteRemoteDatabase, "transaction" | "get">

/** The first parameter of a repository function that writes. */
export interface Transaction {
  executor: Executor
  /** The ISO instant for every timestamp that the transaction writes. */
  startedAt: string
  createUuid: () => string
}

/**
 * One connection behind a mutex. A callback must use the executor or transaction that it receives:
 * calling `runRead` or `runTransaction` from inside it deadlocks.
 */
export interface Database {
  runRead<Result>(callback: (executor: Executor) => Promise<Result>): Promise<Result>
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>
  close(): Promise<void>
}

export function createDatabase(
  connection: SqlConnection,
  clock: Clock,
  uuidGenerator: UuidGenerator,
): Database {
  const mutex = new Mutex()
  const executor = drizzle(
    async (sql, parameters: SqlValue[]) => ({
      rows: await connection.executeStatement(sql, parameters),
    }),
    // sqlite-proxy reads `casing` only from its third parameter; the second is the batch callback.
    undefined,
    { casing: "snake_case" },
  )

  function createTransaction(): Transaction {
    return {
      executor,
      startedAt: clock.getCurrentTime().toISOString(),
      createUuid: () => uuidGenerator.createUuid(),
    }
  }

  return {
    runRead: (callback) => mutex.runExclusive(() => callback(executor)),
    runTransaction: (callback) =>
      mutex.runExclusive(() => runSqlTransaction(connection, () => callback(createTransaction()))),
    close: () => mutex.runExclusive(() => connection.close()),
  }
}
