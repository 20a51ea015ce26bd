import { parseEInvoice } from "@/formats/e-invoice/parse-e-invoice"
import {
  CII_INVOICE_XML,
  encodeText,
  STATED_INVOICE,
  UBL_INVOICE_XML,
} from "@test/fixtures/e-invoices/e-invoice-files"

function parseXml(xml: string) {
  return parseEInvoice(encodeText(xml))
}

describe.each([
  ["UBL", UBL_INVOICE_XML],
  ["CII", CII_INVOICE_XML],
])("a %s invoice", (_syntax, xml) => {
  test("yields the stated values", async () => {
    expect(await parseXml(xml)).toEqual(STATED_INVOICE)
  })

  test.each([
    ["a byte order mark", `\uFEFF${xml}`],
    ["CRLF line ends", xml.replaceAll("\n", "\r\n")],
    ["a blank line before the declaration", `\n${xml}`],
    ["other namespace prefixes", xml.replace(/\b(cbc|ram)\b/g, "ns2")],
    ["numeric character references", xml.replace("ü", "&#252;").replace("ö", "&#xF6;")],
    ["a CDATA section", xml.replace("&amp; Söhne", "<![CDATA[& Söhne]]>")],
    ["a comment that mentions a DOCTYPE", xml.replace("?>", "?><!-- <!DOCTYPE html> -->")],
    [
      "a Peppol envelope",
      `${xml.replace("?>", "?><StandardBusinessDocument>")}</StandardBusinessDocument>`,
    ],
    ["white space around a value", xml.replace(">00417<", ">\n  00417\n<")],
  ])("is read alike with %s", async (_variation, variedXml) => {
    expect(await parseXml(variedXml)).toEqual(STATED_INVOICE)
  })

  test.each([
    ["381", "credit_note"],
    ["326", "progress"],
    ["875", "progress"],
    ["876", "final"],
    ["877", "final"],
    ["384", "standard"],
  ])("of type code %s has the kind %s", async (typeCode, kind) => {
    expect(await parseXml(xml.replace(">380<", `>${typeCode}<`))).toMatchObject({ typeCode, kind })
  })

  test("with a negative total is a credit note and keeps its sign", async () => {
    expect(await parseXml(xml.replace("1297.00", "-1297.00"))).toMatchObject({
      kind: "credit_note",
      grossCents: -129_700,
    })
  })

  test("yields its prepaid amount", async () => {
    expect((await parseXml(xml.replace(">0.00<", ">500.00<"))).prepaidCents).toBe(50_000)
  })

  test.each([
    ["1297", 129_700],
    ["+01297.5", 129_750],
    [".5", 50],
    ["1.0050", 101],
    ["-1.005", -101],
    ["-0.00", 0],
    ["24108422.99", 2_410_842_299],
  ])("with a total of %s has %d cents", async (text, expectedCents) => {
    expect((await parseXml(xml.replace("1297.00", text))).grossCents).toBe(expectedCents)
  })

  test("yields the basis of a discount on part of the amount", async () => {
    const invoice = await parseXml(xml.replace("PROZENT=3.00#", "$&BASISBETRAG=500.00#"))

    expect(invoice.discountTerms[0]).toEqual({ dayCount: 7, discountBp: 300, basisCents: 50_000 })
  })

  test.each([
    ["cut off", xml.slice(0, -200), "malformed_xml"],
    ["with an unescaped ampersand", xml.replace("&amp;", "&"), "malformed_xml"],
    ["with a DOCTYPE", xml.replace("?>", '?><!DOCTYPE a [<!ENTITY b "c">]>'), "doctype"],
    ["without a number", xml.replace("00417", ""), "invalid_field"],
    ["with a decimal comma", xml.replace("1297.00", "1297,00"), "invalid_field"],
    ["dated 30 February", xml.replace(/2027(-?)03-?10/, "2027$102$130"), "invalid_field"],
  ])("is refused %s", async (_fault, faultyXml, reason) => {
    await expect(parseXml(faultyXml)).rejects.toMatchObject({ reason })
  })
})

describe("UBL", () => {
  function parseWithPaymentTerms(content: string) {
    return parseXml(UBL_INVOICE_XML.replace(/<cbc:Note>.*<\/cbc:Note>/s, content))
  }

  const creditNoteXml = UBL_INVOICE_XML.replaceAll("Invoice", "CreditNote")

  test("a CreditNote document is a credit note whatever its type code", async () => {
    expect(await parseXml(creditNoteXml)).toEqual({ ...STATED_INVOICE, kind: "credit_note" })
  })

  test("a credit note's due date is read from its payment means", async () => {
    const xml = creditNoteXml.replace(
      /<cbc:DueDate>.*/,
      "<cac:PaymentMeans><cbc:PaymentDueDate>2027-05-01</cbc:PaymentDueDate></cac:PaymentMeans>",
    )

    expect((await parseXml(xml)).dueDate).toBe("2027-05-01")
  })

  test("a time zone does not move a date", async () => {
    const xml = UBL_INVOICE_XML.replace("2027-03-10", "2027-03-10+13:00")

    expect((await parseXml(xml)).invoiceDate).toBe("2027-03-10")
  })

  test("VAT lines that are repeated in another currency count once", async () => {
    const xml = UBL_INVOICE_XML.replace(
      /<cac:TaxTotal>.*<\/cac:TaxTotal>/s,
      (taxTotal) => taxTotal.replaceAll("EUR", "GBP") + taxTotal,
    )

    expect((await parseXml(xml)).vatLines).toEqual(STATED_INVOICE.vatLines)
  })

  test("a VAT line without a rate has 0%", async () => {
    const xml = UBL_INVOICE_XML.replace("<cbc:Percent>7</cbc:Percent>", "")

    expect((await parseXml(xml)).vatLines[1]?.vatBp).toBe(0)
  })

  test.each([
    ["an end date", "<cbc:EndDate>2027-03-20</cbc:EndDate>", 10],
    ["a duration", '<cbc:DurationMeasure unitCode="WEE">2</cbc:DurationMeasure>', 14],
  ])("a settlement discount with %s is a discount term", async (_form, period, dayCount) => {
    const invoice = await parseWithPaymentTerms(`
      <cbc:SettlementDiscountPercent>2.5</cbc:SettlementDiscountPercent>
      <cac:SettlementPeriod>${period}</cac:SettlementPeriod>`)

    expect(invoice.discountTerms).toEqual([{ dayCount, discountBp: 250 }])
  })

  test("a late-payment line is no discount term", async () => {
    const invoice = await parseWithPaymentTerms(
      "<cbc:Note>#VERZUG#TAGE=30#PROZENT=5.00#</cbc:Note>",
    )

    expect(invoice.discountTerms).toEqual([])
  })
})

describe("CII", () => {
  const xmlWithoutDiscountLines = CII_INVOICE_XML.replace(/#SKONTO.*/g, "")
  const xmlWithDatedDiscount = xmlWithoutDiscountLines.replace(
    "<ram:SpecifiedTradePaymentTerms>",
    `$&
      <ram:DueDateDateTime><udt:DateTimeString>20270318</udt:DateTimeString></ram:DueDateDateTime>
      <ram:ApplicableTradePaymentDiscountTerms>
        <ram:CalculationPercent>3</ram:CalculationPercent>
      </ram:ApplicableTradePaymentDiscountTerms>
    </ram:SpecifiedTradePaymentTerms>$&`,
  )

  function addDiscountElement(xml: string) {
    return xml.replace(
      "</ram:DueDateDateTime>",
      `$&<ram:ApplicableTradePaymentDiscountTerms>
        <ram:BasisPeriodMeasure unitCode="DAY">14</ram:BasisPeriodMeasure>
        <ram:CalculationPercent>2.00</ram:CalculationPercent>
      </ram:ApplicableTradePaymentDiscountTerms>`,
    )
  }

  test("a discount element is a discount term", async () => {
    const invoice = await parseXml(addDiscountElement(xmlWithoutDiscountLines))

    expect(invoice.discountTerms).toEqual([{ dayCount: 14, discountBp: 200 }])
  })

  test("a discount that is stated as a line and as an element counts once", async () => {
    const invoice = await parseXml(addDiscountElement(CII_INVOICE_XML))

    expect(invoice.discountTerms).toEqual(STATED_INVOICE.discountTerms)
  })

  test("a discount without a period ends on the due date of its payment term", async () => {
    const invoice = await parseXml(xmlWithDatedDiscount)

    expect(invoice.discountTerms).toEqual([{ dayCount: 8, discountBp: 300 }])
  })

  test("the due date is that of the payment term without a discount", async () => {
    expect((await parseXml(xmlWithDatedDiscount)).dueDate).toBe("2027-04-09")
  })

  test("the MINIMUM profile has neither VAT lines nor payment terms", async () => {
    const xml = CII_INVOICE_XML.replace(
      /<(ram:ApplicableTradeTax|ram:SpecifiedTradePaymentTerms)>.*?<\/\1>/gs,
      "",
    )

    expect(await parseXml(xml)).toEqual({
      ...STATED_INVOICE,
      dueDate: null,
      vatLines: [],
      discountTerms: [],
    })
  })
})

test.each([
  ["another XML format", encodeText("<Invoice><Biller/></Invoice>"), "unsupported_format"],
  ["plain text", encodeText("Invoice 417"), "malformed_xml"],
  ["an empty file", new Uint8Array(), "malformed_xml"],
  ["Latin-1 text", Buffer.from(UBL_INVOICE_XML, "latin1"), "unsupported_encoding"],
  ["a file over 20 MB", new Uint8Array(20 * 1024 * 1024 + 1), "too_large"],
])("%s is refused", async (_input, bytes, reason) => {
  await expect(parseEInvoice(bytes)).rejects.toMatchObject({ reason })
})
