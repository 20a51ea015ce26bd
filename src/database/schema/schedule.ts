import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

export const schedulePhases = sqliteTable("schedule_phases", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  name: text().notNull(),
  tradeId: text(),
  companyId: text(),
  start: text().notNull(),
  end: text().notNull(),
  percentDone: integer().notNull(),
  milestone: integer({ mode: "boolean" }).notNull(),
})
