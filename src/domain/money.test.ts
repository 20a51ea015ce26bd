import fc from "fast-check"

import { MAX_AMOUNT_CENTS, MAX_VAT_BP } from "@/domain/limits"
import { calculateGrossCents, calculateVatCents, scaleCents, splitGrossCents } from "@/domain/money"
import { divideExactly } from "@test/finances/exact-arithmetic"

const vatBpArbitrary = fc.integer({ min: 0, max: MAX_VAT_BP })

describe("calculateVatCents", () => {
  test.each([
    [100_000, 1900, 19_000],
    [10_050, 1900, 1910],
    [-10_050, 1900, -1910],
    [2, 1900, 0],
    [-2, 1900, 0],
    [3, 1900, 1],
    [0, 1900, 0],
    [100_000, 0, 0],
    [99_999_999_950, 1900, 18_999_999_991],
    [100_000_000_000, 10_000, 100_000_000_000],
    [9_007_199_254_740_950, 1900, 1_711_367_858_400_781],
  ])("%d cents at %d basis points have %d cents of VAT", (netCents, vatBp, expectedCents) => {
    expect(calculateVatCents(netCents, vatBp)).toBe(expectedCents)
  })

  test("equals exact arithmetic for every safe integer", () => {
    fc.assert(
      fc.property(fc.maxSafeInteger(), vatBpArbitrary, (netCents, vatBp) => {
        const expectedCents = divideExactly(BigInt(netCents) * BigInt(vatBp), 10_000n)
        expect(calculateVatCents(netCents, vatBp)).toBe(Number(expectedCents))
      }),
      { seed: 1, numRuns: 2000 },
    )
  })

  test("rejects a fraction of a cent", () => {
    expect(() => calculateVatCents(10.5, 1900)).toThrow("not an integer")
  })
})

test("scaleCents rounds half away from zero for a negative denominator", () => {
  expect(scaleCents(5, 1, -2)).toBe(-3)
})

describe("splitGrossCents", () => {
  test.each([
    [119_000, 100_000, 0],
    [50_000, 42_017, 0],
    [999, 839, 1],
    [1995, 1676, 1],
  ])(
    "gross %d at 19%% is net %d with an adjustment of %d",
    (grossCents, netCents, vatAdjustmentCents) => {
      expect(splitGrossCents(grossCents, 1900)).toEqual({
        netCents,
        vatBp: 1900,
        vatAdjustmentCents,
      })
    },
  )

  test("reproduces every gross amount with an adjustment of at most one cent", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
        vatBpArbitrary,
        (grossCents, vatBp) => {
          const amount = splitGrossCents(grossCents, vatBp)
          expect(calculateGrossCents(amount)).toBe(grossCents)
          expect(Math.abs(amount.vatAdjustmentCents)).toBeLessThanOrEqual(1)
        },
      ),
      { seed: 2, numRuns: 2000 },
    )
  })

  test("needs no adjustment when some net amount yields the gross", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
        vatBpArbitrary,
        (netCents, vatBp) => {
          const amount = { netCents, vatBp, vatAdjustmentCents: 0 }
          expect(splitGrossCents(calculateGrossCents(amount), vatBp)).toEqual(amount)
        },
      ),
      { seed: 3, numRuns: 2000 },
    )
  })
})
