/** Divides by a positive `divisor` and rounds half away from zero, by inspecting the remainder. */
export function divideExactly(dividend: bigint, divisor: bigint): bigint {
  const quotient = dividend / divisor
  const doubledRemainder = 2n * (dividend % divisor)
  if (doubledRemainder >= divisor) return quotient + 1n
  if (doubledRemainder <= -divisor) return quotient - 1n
  return quotient
}
