import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { COST_CATEGORIES } from "@/domain/entities/cost-item"
import { INVOICE_KINDS } from "@/domain/entities/invoice"

export const invoices = sqliteTable("invoices", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  companyId: text(),
  tradeId: text(),
  kind: text({ enum: INVOICE_KINDS }).notNull(),
  number: text().notNull(),
  invoiceDate: text().notNull(),
  netCents: integer().notNull(),
  vatBp: integer().notNull(),
  vatAdjustmentCents: integer().notNull(),
  cumulativeNetCents: integer(),
  billingSeriesId: text(),
  isProgressCredit: integer({ mode: "boolean" }).notNull(),
  isFinalCredit: integer({ mode: "boolean" }).notNull(),
  creditedInvoiceId: text(),
  dueDate: text(),
  discountBp: integer().notNull(),
  discountBasisCents: integer(),
  discountDeadline: text(),
  discountRecipient: text(),
  discountTaken: integer({ mode: "boolean" }).notNull(),
  deductionCents: integer().notNull(),
  deductionReason: text(),
  retentionCents: integer().notNull(),
  retentionBp: integer(),
  retentionDueDate: text(),
  note: text(),
  createdAt: text().notNull(),
  // Derived on save. A credit note's amounts are negative, so that SQL only has to sum them.
  totalNetCents: integer().notNull(),
  grossCents: integer().notNull(),
  discountCents: integer().notNull(),
  retainedCents: integer().notNull(),
  paidDate: text(),
  paidCents: integer().notNull(),
  openCents: integer().notNull(),
  overpaidCents: integer().notNull(),
  searchText: text().notNull(),
})

export const invoiceVatLines = sqliteTable("invoice_vat_lines", {
  id: text().primaryKey(),
  invoiceId: text().notNull(),
  sortIndex: integer().notNull(),
  netCents: integer().notNull(),
  vatBp: integer().notNull(),
})

export const payments = sqliteTable("payments", {
  id: text().primaryKey(),
  invoiceId: text().notNull(),
  sortIndex: integer().notNull(),
  date: text().notNull(),
  amountCents: integer().notNull(),
  isRetentionPayout: integer({ mode: "boolean" }).notNull(),
})

export const costItems = sqliteTable("cost_items", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  tradeId: text(),
  title: text().notNull(),
  category: text({ enum: COST_CATEGORIES }).notNull(),
  netCents: integer().notNull(),
  vatBp: integer().notNull(),
  vatAdjustmentCents: integer().notNull(),
  date: text().notNull(),
  note: text(),
  createdAt: text().notNull(),
  // Derived on save.
  grossCents: integer().notNull(),
  searchText: text().notNull(),
})
