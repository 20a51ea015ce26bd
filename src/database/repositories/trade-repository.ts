import { eq } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { trades } from "@/database/schema/companies"
import type { Trade } from "@/domain/entities/trade"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

export type TradeInput = Omit<Trade, "id">

export async function findTrade(executor: Executor, tradeId: string): Promise<Trade | null> {
  const [trade] = await executor.select().from(trades).where(eq(trades.id, tradeId))
  return trade ?? null
}

/** Returns the project's trades by name, ignoring case and accents. */
export async function listTrades(executor: Executor, projectId: string): Promise<Trade[]> {
  return executor
    .select()
    .from(trades)
    .where(eq(trades.projectId, projectId))
    .orderBy(trades.searchText)
}

/** Creates the trade when `tradeId` is null. Returns its id. */
export async function saveTrade(
  { executor, createUuid }: Transaction,
  tradeId: string | null,
  input: TradeInput,
): Promise<string> {
  const columns = { ...input, searchText: buildRecordSearchText("trade", input) }
  if (tradeId !== null) {
    await executor.update(trades).set(columns).where(eq(trades.id, tradeId))
    return tradeId
  }
  const id = createUuid()
  await executor.insert(trades).values({ ...columns, id })
  return id
}

/** Companies, invoices, costs, defects and phases of the trade remain, without a trade. */
export async function deleteTrade({ executor }: Transaction, tradeId: string): Promise<void> {
  await executor.delete(trades).where(eq(trades.id, tradeId))
}
