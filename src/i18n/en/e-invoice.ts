export const eInvoice = {
  errors: {
    too_large: "This file is larger than 20 MB, the limit for electronic invoices.",
    unreadable_file: "This file is empty or could not be read. Save it again and retry.",
    unreadable_pdf: "This PDF is damaged or protected by a password.",
    no_invoice_data: "This PDF holds no electronic invoice data.",
    unsupported_encoding: "This file is neither a PDF nor an XML file in UTF-8 encoding.",
    malformed_xml: "This file does not contain valid XML. Ask the sender for a new copy.",
    doctype: "This XML file has a DOCTYPE, which electronic invoices must not have.",
    unsupported_format: "This XML file is not an XRechnung, UBL or CII invoice.",
    invalid_field:
      "The invoice number, a date or an amount in this file is missing or invalid. Ask the sender for a corrected copy.",
    currency_mismatch:
      "This invoice is in {{fileCurrency}}, but the project is in {{projectCurrency}}. Amounts are not converted.",
  },
}
