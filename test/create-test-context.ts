import type { Transaction } from "@/database/database"
import { openDatabase } from "@/database/open-database"
import { runWriteTransaction } from "@/services/files/write-transaction"
import type { ServiceContext } from "@/services/service-context"
import { createFakeAdapters, type FakeAdapters } from "@test/fakes/create-fake-adapters"

export interface TestContext extends ServiceContext {
  adapters: FakeAdapters
  /** Runs a transaction with the file protocol, as the app's mutations do. */
  runWrite: <Result>(callback: (transaction: Transaction) => Promise<Result>) => Promise<Result>
}

/** Opens a migrated in-memory database on fake adapters. Today is 2027-03-15. */
export async function createTestContext(adapters = createFakeAdapters()): Promise<TestContext> {
  const context = { adapters, database: await openDatabase(adapters) }
  return { ...context, runWrite: (callback) => runWriteTransaction(context, {}, callback) }
}
