import type { eInvoice as english } from "@/i18n/en/e-invoice"

export const eInvoice: typeof english = {
  errors: {
    too_large: "Diese Datei ist größer als 20 MB, die Obergrenze für E-Rechnungen.",
    unreadable_file:
      "Diese Datei ist leer oder nicht lesbar. Speichern Sie sie neu und versuchen Sie es erneut.",
    unreadable_pdf: "Dieses PDF ist beschädigt oder durch ein Passwort geschützt.",
    no_invoice_data: "Dieses PDF enthält keine E-Rechnungsdaten.",
    unsupported_encoding: "Diese Datei ist weder ein PDF noch eine XML-Datei in UTF-8-Kodierung.",
    malformed_xml:
      "Diese Datei enthält kein gültiges XML. Bitten Sie den Absender um eine neue Kopie.",
    doctype: "Diese XML-Datei enthält einen DOCTYPE, der in E-Rechnungen nicht zulässig ist.",
    unsupported_format: "Diese XML-Datei ist keine XRechnung und keine UBL- oder CII-Rechnung.",
    invalid_field:
      "Die Rechnungsnummer, ein Datum oder ein Betrag in dieser Datei fehlt oder ist ungültig. Bitten Sie den Absender um eine korrigierte Rechnung.",
    currency_mismatch:
      "Diese Rechnung lautet auf {{fileCurrency}}, das Projekt auf {{projectCurrency}}. Beträge werden nicht umgerechnet.",
  },
}
