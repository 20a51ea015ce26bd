import { sql } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { settings } from "@/database/schema/settings"
import { settingsSchema, type Settings } from "@/domain/entities/settings"

export async function getSettings(executor: Executor): Promise<Settings> {
  const rows = await executor.select().from(settings)
  const entries = rows.map((row): [string, unknown] => [row.key, JSON.parse(row.value)])
  return settingsSchema.parse(Object.fromEntries(entries))
}

export async function updateSettings(
  { executor }: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({
    key,
    value: JSON.stringify(value),
  }))
  await executor
    .insert(settings)
    .values(rows)
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } })
}
