import { eq } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { costItems } from "@/database/schema/finances"
import type { CostItem, CostItemInput } from "@/domain/entities/cost-item"
import { calculateGrossCents } from "@/domain/money"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

export async function getCostItem(executor: Executor, costItemId: string): Promise<CostItem> {
  const [costItem] = await executor.select().from(costItems).where(eq(costItems.id, costItemId))
  if (costItem === undefined) throw new Error(`No cost item has costItemId ${costItemId}`)
  return costItem
}

/** Creates the cost item when `costItemId` is null. Returns its id. */
export async function saveCostItem(
  { executor, startedAt, createUuid }: Transaction,
  costItemId: string | null,
  input: CostItemInput,
): Promise<string> {
  const columns = {
    ...input,
    grossCents: calculateGrossCents(input),
    searchText: buildRecordSearchText("costItem", input),
  }
  if (costItemId !== null) {
    await executor.update(costItems).set(columns).where(eq(costItems.id, costItemId))
    return costItemId
  }
  const id = createUuid()
  await executor.insert(costItems).values({ ...columns, id, createdAt: startedAt })
  return id
}

/** Deletes the cost item's receipts too. */
export async function deleteCostItem({ executor }: Transaction, costItemId: string): Promise<void> {
  await executor.delete(costItems).where(eq(costItems.id, costItemId))
}
