/** 100% in basis points. */
export const FULL_RATE_BP = 10_000

/**
 * Returns `cents * numerator / denominator`, rounded half away from zero. The product is a BigInt
 * because it can exceed the range in which a number is exact.
 */
export function scaleCents(cents: number, numerator: number, denominator: number): number {
  const dividend = BigInt(Math.abs(cents)) * BigInt(Math.abs(numerator))
  const divisor = BigInt(Math.abs(denominator))
  const magnitude = (2n * dividend + divisor) / (2n * divisor)
  const isNegative = Math.sign(cents) * Math.sign(numerator) * Math.sign(denominator) < 0
  return Number(isNegative ? -magnitude : magnitude)
}

export function calculateVatCents(netCents: number, vatBp: number): number {
  return scaleCents(netCents, vatBp, FULL_RATE_BP)
}

export interface SingleRateAmount {
  netCents: number
  vatBp: number
  vatAdjustmentCents: number
}

export function calculateGrossCents(amount: SingleRateAmount): number {
  const { netCents, vatBp, vatAdjustmentCents } = amount
  return netCents + calculateVatCents(netCents, vatBp) + vatAdjustmentCents
}

/** The inverse of `calculateGrossCents`. The adjustment is 0 whenever some net amount fits. */
export function splitGrossCents(grossCents: number, vatBp: number): SingleRateAmount {
  const netCents = scaleCents(grossCents, FULL_RATE_BP, FULL_RATE_BP + vatBp)
  const vatAdjustmentCents = grossCents - netCents - calculateVatCents(netCents, vatBp)
  return { netCents, vatBp, vatAdjustmentCents }
}

export function sumCents(amountsCents: readonly number[]): number {
  return amountsCents.reduce((totalCents, cents) => totalCents + cents, 0)
}

/** Unlike the unary minus, this never returns -0. */
export function negateCents(cents: number): number {
  return 0 - cents
}
