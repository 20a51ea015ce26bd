import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { DEFECT_EVENT_KINDS, DEFECT_STATUSES } from "@/domain/entities/defect"

export const defects = sqliteTable("defects", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  number: integer().notNull(),
  title: text().notNull(),
  description: text(),
  location: text(),
  tradeId: text(),
  companyId: text(),
  contactId: text(),
  deadline: text(),
  status: text({ enum: DEFECT_STATUSES }).notNull(),
  reminderId: text(),
  createdAt: text().notNull(),
  searchText: text().notNull(),
})

export const defectEvents = sqliteTable("defect_events", {
  id: text().primaryKey(),
  defectId: text().notNull(),
  sortIndex: integer().notNull(),
  kind: text({ enum: DEFECT_EVENT_KINDS }).notNull(),
  fromStatus: text({ enum: DEFECT_STATUSES }),
  toStatus: text({ enum: DEFECT_STATUSES }).notNull(),
  fromValue: text(),
  toValue: text(),
  comment: text(),
  at: text().notNull(),
  searchText: text().notNull(),
})

export const drawings = sqliteTable("drawings", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  title: text().notNull(),
  sourceAttachmentId: text(),
  pageNumber: integer(),
  createdAt: text().notNull(),
  searchText: text().notNull(),
})

export const defectPins = sqliteTable("defect_pins", {
  defectId: text().primaryKey(),
  drawingId: text().notNull(),
  xFraction: real().notNull(),
  yFraction: real().notNull(),
})
