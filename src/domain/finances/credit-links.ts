import {
  calculateCreditedCents,
  type CalculatedInvoice,
} from "@/domain/finances/calculated-invoice"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { listInvoiceViolations, type RuleViolation } from "@/domain/finances/rule-violations"

/** The saved records that an invoice's rules depend on. */
export interface CreditLinks {
  /** The credit notes that are linked to the invoice. */
  creditNotes: CalculatedInvoice[]
  /**
   * The amount due of the credited invoice without this credit note. Null unless
   * `creditedInvoiceId` names another invoice of the project that can be credited.
   */
  creditableCents: number | null
}

/** Returns every reason for which `invoice` cannot be saved. */
export function listSaveViolations(invoice: InvoiceInput, links: CreditLinks): RuleViolation[] {
  const { creditNotes, creditableCents } = links
  if (invoice.kind === "credit_note" && creditNotes.length > 0) return ["credit_note_is_credited"]

  const violations = listInvoiceViolations(invoice, calculateCreditedCents(creditNotes))
  if (invoice.creditedInvoiceId === null) return violations
  if (creditableCents === null) return [...violations, "invalid_credited_invoice"]
  const isAboveAmountDue = calculateUnsignedAmounts(invoice).grossCents > creditableCents
  return isAboveAmountDue ? [...violations, "credit_above_amount_due"] : violations
}
