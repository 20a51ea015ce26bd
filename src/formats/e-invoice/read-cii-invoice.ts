import { getEInvoiceKind, type EInvoice, type EInvoiceVatLine } from "@/domain/e-invoice/e-invoice"
import {
  buildDiscountTerms,
  parseDiscountLines,
  type StatedDiscount,
} from "@/formats/e-invoice/discount-terms"
import {
  findAttribute,
  findElements,
  findText,
  findTexts,
  getElement,
  getText,
  type XmlElement,
} from "@/formats/e-invoice/xml-element"
import {
  findAddress,
  findDate,
  findDayCount,
  findHundredths,
  getDate,
  getHundredths,
} from "@/formats/e-invoice/xml-values"

const SELLER_PATH = "SupplyChainTradeTransaction/ApplicableHeaderTradeAgreement/SellerTradeParty"
const SETTLEMENT_PATH = "SupplyChainTradeTransaction/ApplicableHeaderTradeSettlement"
const DUE_DATE_PATH = "DueDateDateTime/DateTimeString"
const DISCOUNT_PATH = "ApplicableTradePaymentDiscountTerms"

/** Skips the breakdown that is repeated in the VAT accounting currency (BT-6). */
function readVatLines(settlement: XmlElement, currency: string): EInvoiceVatLine[] {
  return findElements(settlement, "ApplicableTradeTax")
    .filter((line) => (findAttribute(line, "BasisAmount", "currencyID") ?? currency) === currency)
    .map((line) => ({
      netCents: getHundredths(line, "BasisAmount"),
      // Category O, "not subject to VAT", has no rate.
      vatBp: findHundredths(line, "RateApplicablePercent") ?? 0,
      vatCents: getHundredths(line, "CalculatedAmount"),
    }))
}

function readDiscountElement(discount: XmlElement, paymentTerms: XmlElement): StatedDiscount {
  const basisDate = findDate(discount, "BasisDateTime/DateTimeString")
  const dayCount = findDayCount(discount, "BasisPeriodMeasure")
  const hasOwnDeadline = basisDate !== null || dayCount !== null
  return {
    discountBp: findHundredths(discount, "CalculationPercent"),
    basisCents: findHundredths(discount, "BasisAmount"),
    referenceDate: hasOwnDeadline ? basisDate : findDate(paymentTerms, DUE_DATE_PATH),
    dayCount,
  }
}

function readDiscounts(paymentTerms: XmlElement): StatedDiscount[] {
  return [
    ...findTexts(paymentTerms, "Description").flatMap(parseDiscountLines),
    ...findElements(paymentTerms, DISCOUNT_PATH).map((discount) =>
      readDiscountElement(discount, paymentTerms),
    ),
  ]
}

/** Among several payment terms, the one without a discount has the due date of the full amount. */
function readDueDate(paymentTermsList: XmlElement[]): string | null {
  const datedTerms = paymentTermsList.filter((terms) => findText(terms, DUE_DATE_PATH) !== null)
  const dueTerms =
    datedTerms.find((terms) => findElements(terms, DISCOUNT_PATH).length === 0) ?? datedTerms.at(-1)
  return dueTerms === undefined ? null : findDate(dueTerms, DUE_DATE_PATH)
}

/** Reads the UN/CEFACT Cross Industry Invoice binding of EN 16931, which ZUGFeRD 2 embeds. */
export function readCiiInvoice(root: XmlElement): EInvoice {
  const settlement = getElement(root, SETTLEMENT_PATH)
  const totals = getElement(settlement, "SpecifiedTradeSettlementHeaderMonetarySummation")
  const paymentTermsList = findElements(settlement, "SpecifiedTradePaymentTerms")
  const invoiceDate = getDate(root, "ExchangedDocument/IssueDateTime/DateTimeString")
  const typeCode = getText(root, "ExchangedDocument/TypeCode")
  const currency = getText(settlement, "InvoiceCurrencyCode")
  const grossCents = getHundredths(totals, "GrandTotalAmount")
  const payableCents = getHundredths(totals, "DuePayableAmount")
  const discounts = paymentTermsList.flatMap(readDiscounts)

  return {
    number: getText(root, "ExchangedDocument/ID"),
    invoiceDate,
    dueDate: readDueDate(paymentTermsList),
    typeCode,
    kind: getEInvoiceKind(typeCode, grossCents),
    currency,
    sellerName: findText(root, `${SELLER_PATH}/Name`),
    sellerAddress: findAddress(root, `${SELLER_PATH}/PostalTradeAddress`, {
      streetLines: ["LineOne", "LineTwo", "LineThree"],
      postalCode: "PostcodeCode",
      city: "CityName",
    }),
    netCents: getHundredths(totals, "TaxBasisTotalAmount"),
    grossCents,
    prepaidCents: findHundredths(totals, "TotalPrepaidAmount") ?? 0,
    payableCents,
    vatLines: readVatLines(settlement, currency),
    discountTerms: buildDiscountTerms(discounts, invoiceDate, payableCents),
  }
}
