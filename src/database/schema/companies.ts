import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

export const trades = sqliteTable("trades", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  name: text().notNull(),
  budgetCents: integer(),
  searchText: text().notNull(),
})

export const companies = sqliteTable("companies", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  name: text().notNull(),
  tradeId: text(),
  address: text(),
  note: text(),
  nameSearchText: text().notNull(),
  searchText: text().notNull(),
})

export const contacts = sqliteTable("contacts", {
  id: text().primaryKey(),
  companyId: text().notNull(),
  name: text().notNull(),
  role: text(),
  phone: text(),
  email: text(),
  searchText: text().notNull(),
})
