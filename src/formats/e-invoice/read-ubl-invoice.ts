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

export const UBL_ROOT_NAMES = ["Invoice", "CreditNote"] as const
type UblRootName = (typeof UBL_ROOT_NAMES)[number]

const SELLER_PATH = "AccountingSupplierParty/Party"

/** Skips the breakdown that is repeated in the VAT accounting currency (BT-6). */
function readVatLines(root: XmlElement, currency: string): EInvoiceVatLine[] {
  return findElements(root, "TaxTotal/TaxSubtotal")
    .filter((line) => (findAttribute(line, "TaxAmount", "currencyID") ?? currency) === currency)
    .map((line) => ({
      netCents: getHundredths(line, "TaxableAmount"),
      // Category O, "not subject to VAT", has no rate.
      vatBp: findHundredths(line, "TaxCategory/Percent") ?? 0,
      vatCents: getHundredths(line, "TaxAmount"),
    }))
}

function readDiscounts(paymentTerms: XmlElement): StatedDiscount[] {
  const endDate = findDate(paymentTerms, "SettlementPeriod/EndDate")
  const deadline =
    endDate === null
      ? {
          referenceDate: findDate(paymentTerms, "SettlementPeriod/StartDate"),
          dayCount: findDayCount(paymentTerms, "SettlementPeriod/DurationMeasure"),
        }
      : { referenceDate: endDate, dayCount: null }
  return [
    ...findTexts(paymentTerms, "Note").flatMap(parseDiscountLines),
    {
      ...deadline,
      discountBp: findHundredths(paymentTerms, "SettlementDiscountPercent"),
      basisCents: null,
    },
  ]
}

/** Reads the UBL binding of EN 16931. */
export function readUblInvoice(root: XmlElement, rootName: UblRootName): EInvoice {
  const totals = getElement(root, "LegalMonetaryTotal")
  const invoiceDate = getDate(root, "IssueDate")
  const typeCode = getText(root, `${rootName}TypeCode`)
  const currency = getText(root, "DocumentCurrencyCode")
  const grossCents = getHundredths(totals, "TaxInclusiveAmount")
  const payableCents = getHundredths(totals, "PayableAmount")
  const discounts = findElements(root, "PaymentTerms").flatMap(readDiscounts)

  return {
    number: getText(root, "ID"),
    invoiceDate,
    // A UBL 2.1 credit note has no DueDate element.
    dueDate: findDate(root, "DueDate") ?? findDate(root, "PaymentMeans/PaymentDueDate"),
    typeCode,
    kind: rootName === "CreditNote" ? "credit_note" : getEInvoiceKind(typeCode, grossCents),
    currency,
    sellerName:
      findText(root, `${SELLER_PATH}/PartyLegalEntity/RegistrationName`) ??
      findText(root, `${SELLER_PATH}/PartyName/Name`),
    sellerAddress: findAddress(root, `${SELLER_PATH}/PostalAddress`, {
      streetLines: ["StreetName", "AdditionalStreetName", "AddressLine/Line"],
      postalCode: "PostalZone",
      city: "CityName",
    }),
    netCents: getHundredths(totals, "TaxExclusiveAmount"),
    grossCents,
    prepaidCents: findHundredths(totals, "PrepaidAmount") ?? 0,
    payableCents,
    vatLines: readVatLines(root, currency),
    discountTerms: buildDiscountTerms(discounts, invoiceDate, payableCents),
  }
}
