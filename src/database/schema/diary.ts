import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core"

import type { Signature } from "@/domain/entities/diary-entry"

export const diaryEntries = sqliteTable("diary_entries", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  date: text().notNull(),
  author: text(),
  weather: text(),
  temperatureC: real(),
  workers: integer(),
  workDone: text().notNull(),
  incidents: text(),
  signerName: text(),
  signedAt: text(),
  createdAt: text().notNull(),
  searchText: text().notNull(),
  signature: text({ mode: "json" }).$type<Signature>(),
})

export const diaryAttendances = sqliteTable("diary_attendances", {
  id: text().primaryKey(),
  diaryEntryId: text().notNull(),
  sortIndex: integer().notNull(),
  companyId: text(),
  companyName: text().notNull(),
  workerCount: integer().notNull(),
  searchText: text().notNull(),
})

export const diaryAdditions = sqliteTable("diary_additions", {
  id: text().primaryKey(),
  diaryEntryId: text().notNull(),
  sortIndex: integer().notNull(),
  author: text(),
  text: text().notNull(),
  createdAt: text().notNull(),
  searchText: text().notNull(),
})
