import { convertToCreditNote } from "@/domain/finances/cumulative-billing"
import { calculateInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import { buildInvoiceFixture } from "@test/fixtures/finance-fixtures"

describe("convertToCreditNote", () => {
  test("keeps the signed net and VAT of a negative difference with two rates", () => {
    const invoice = buildInvoiceFixture({
      kind: "progress",
      netCents: -300_000,
      vatAdjustmentCents: 1,
      furtherVatLines: [{ netCents: 100_000, vatBp: 700 }],
    })

    expect(calculateInvoiceAmounts(convertToCreditNote(invoice))).toMatchObject({
      totalNetCents: -200_000,
      vatCents: -49_999,
    })
  })

  test.each([
    ["final", true],
    ["progress", false],
  ] as const)("of a %s invoice sets isFinalCredit to %s", (kind, isFinalCredit) => {
    expect(convertToCreditNote(buildInvoiceFixture({ kind }))).toMatchObject({ isFinalCredit })
  })
})
