import type { EInvoice } from "@/domain/e-invoice/e-invoice"
import { calculateLineGrossCents } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput, VatLineInput } from "@/domain/finances/invoice-input"
import { groupByKey } from "@/domain/group-by-key"
import { MAX_VAT_ADJUSTMENT_CENTS } from "@/domain/limits"
import { FULL_RATE_BP, scaleCents, sumCents } from "@/domain/money"

type VatFields = Pick<InvoiceInput, "netCents" | "vatBp" | "vatAdjustmentCents" | "furtherVatLines">

/** Whole percents such as 19, then tenths such as 8.1. */
const VAT_RATE_STEPS_BP = [100, 10]

/** Returns the roundest rate that leads from the stated net to the stated gross. */
function inferVatBp({ netCents, grossCents }: EInvoice): number {
  if (netCents === 0) return 0
  const exactBp = scaleCents(grossCents - netCents, FULL_RATE_BP, netCents)
  const roundedRatesBp = VAT_RATE_STEPS_BP.map((stepBp) => Math.round(exactBp / stepBp) * stepBp)
  return (
    roundedRatesBp.find((vatBp) => calculateLineGrossCents({ netCents, vatBp }) === grossCents) ??
    exactBp
  )
}

/** EN 16931 has one line per VAT category, and several categories share the rate of 0%. */
function listLinesByRate(eInvoice: EInvoice): VatLineInput[] {
  if (eInvoice.vatLines.length === 0) {
    return [{ netCents: eInvoice.netCents, vatBp: inferVatBp(eInvoice) }]
  }
  return [...groupByKey(eInvoice.vatLines, (line) => line.vatBp)].map(([vatBp, lines]) => ({
    vatBp,
    netCents: sumCents(lines.map((line) => line.netCents)),
  }))
}

/**
 * Scales the file's VAT lines to `targetGrossCents`, and puts the rounding difference in the VAT
 * adjustment. A difference above the adjustment's limit remains, so that the form can show it.
 */
export function mapVatLines(eInvoice: EInvoice, targetGrossCents: number): VatFields {
  const { grossCents } = eInvoice
  const lines = listLinesByRate(eInvoice)
    .map(({ netCents, vatBp }) => ({
      netCents: grossCents === 0 ? netCents : scaleCents(netCents, targetGrossCents, grossCents),
      vatBp,
    }))
    // The first line must not be negative.
    .sort((left, right) => right.netCents - left.netCents)
  const [firstLine = { netCents: 0, vatBp: 0 }, ...furtherLines] = lines
  const differenceCents = targetGrossCents - sumCents(lines.map(calculateLineGrossCents))

  return {
    ...firstLine,
    furtherVatLines: furtherLines.filter((line) => line.netCents !== 0),
    vatAdjustmentCents: Math.abs(differenceCents) <= MAX_VAT_ADJUSTMENT_CENTS ? differenceCents : 0,
  }
}
