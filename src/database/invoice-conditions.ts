import { gte, lt, sql, type SQL } from "drizzle-orm"

import { invoices } from "@/database/schema/finances"

// These conditions use literals instead of bound values, so that SQLite can match them to the
// WHERE clauses of the partial indexes.

/** Includes credit notes that are not refunded yet. */
export const IS_OPEN_INVOICE: SQL = sql`${invoices.openCents} <> 0`

/** Invoices on which the user still has something to pay. */
export const IS_PAYABLE_INVOICE: SQL = sql`${invoices.openCents} > 0`

export const HAS_HELD_RETENTION: SQL = sql`${invoices.retainedCents} > 0`

/** Holds whether or not the discount deadline has passed. */
const HAS_UNUSED_DISCOUNT: SQL = sql`(
  ${IS_PAYABLE_INVOICE} and ${invoices.discountCents} > 0 and ${invoices.discountTaken} = 0
)`

/** The SQL form of the "overdue" result of `getInvoiceState`. */
export function isOverdueInvoice(today: string): SQL {
  return sql`(${IS_OPEN_INVOICE} and ${IS_PAYABLE_INVOICE} and ${lt(invoices.dueDate, today)})`
}

/** The SQL form of `isDiscountAvailable`. */
export function hasAvailableDiscount(today: string): SQL {
  return sql`(${HAS_UNUSED_DISCOUNT} and ${gte(invoices.discountDeadline, today)})`
}
