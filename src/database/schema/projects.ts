import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { CURRENCIES } from "@/domain/currency"
import { PROJECT_STATUSES } from "@/domain/entities/project"

export const projects = sqliteTable("projects", {
  id: text().primaryKey(),
  name: text().notNull(),
  client: text(),
  siteAddress: text(),
  startDate: text(),
  plannedEndDate: text(),
  status: text({ enum: PROJECT_STATUSES }).notNull(),
  defaultVatBp: integer().notNull(),
  currency: text({ enum: CURRENCIES }).notNull(),
  lastDefectNumber: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  searchText: text().notNull(),
})
