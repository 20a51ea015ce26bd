import type { InvoiceKind } from "@/domain/entities/invoice"
import {
  calculateCreditedCents,
  type CalculatedInvoice,
} from "@/domain/finances/calculated-invoice"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { listInvoiceViolations, type RuleViolation } from "@/domain/finances/rule-violations"

/** The saved records that an invoice's rules depend on. */
export interface SaveContext {
  /** The saved kind of an invoice that has saved payments, and null for any other. */
  paidKind: InvoiceKind | null
  /** The credit notes that are linked to the invoice. */
  creditNotes: CalculatedInvoice[]
  /**
   * The amount due of the credited invoice without this credit note. Null unless
   * `creditedInvoiceId` names another invoice of the project that can be credited.
   */
  creditableCents: number | null
}

/** A credit note's payments are refunds, so changing to or from that kind would reverse them. */
function reversesPayments({ kind, payments }: InvoiceInput, paidKind: InvoiceKind | null): boolean {
  if (paidKind === null || payments.length === 0) return false
  return (kind === "credit_note") !== (paidKind === "credit_note")
}

/** Returns every reason for which `invoice` cannot be saved. */
export function listSaveViolations(
  invoice: InvoiceInput,
  saveContext: SaveContext,
): RuleViolation[] {
  const { creditNotes, creditableCents } = saveContext
  if (invoice.kind === "credit_note" && creditNotes.length > 0) return ["credit_note_is_credited"]
  if (reversesPayments(invoice, saveContext.paidKind)) return ["payments_change_sign"]

  const violations = listInvoiceViolations(invoice, calculateCreditedCents(creditNotes))
  if (invoice.creditedInvoiceId === null) return violations
  if (creditableCents === null) return [...violations, "invalid_credited_invoice"]
  const isAboveAmountDue = calculateUnsignedAmounts(invoice).grossCents > creditableCents
  return isAboveAmountDue ? [...violations, "credit_above_amount_due"] : violations
}
