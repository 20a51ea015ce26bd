import type { eInvoice as english } from "@/i18n/en/e-invoice"

export const eInvoice: typeof english = {
  action: "E-Rechnung",
  actionHint: "Eine XRechnung-, ZUGFeRD- oder Factur-X-Datei",
  reading: "Rechnung wird gelesen …",
  failedTitle: "Import nicht möglich",
  chooseAnotherFile: "Andere Datei wählen",
  draftTitle: "Sie haben eine ungespeicherte Rechnung",
  draftMessage: "Der Import einer Datei ersetzt diesen Entwurf und seine Belege.",
  replaceDraft: "Entwurf ersetzen",
  openDraft: "Entwurf öffnen",
  filledIn: "Aus {{fileName}} übernommen. Prüfen Sie die Werte und speichern Sie dann.",
  noInvoiceData:
    "{{fileName}} enthält keine Rechnungsdaten. Die Datei ist angehängt; bitte geben Sie die Werte ein.",
  newCompany: "„{{name}}“ ist noch keine Firma dieses Projekts.",
  addCompany: "Firma anlegen",
  prepaymentQuestion: "Die Datei nennt eine Vorauszahlung von {{amount}}. Was war das?",
  prepaymentTreatments: {
    payment: "Zahlung auf diese Rechnung",
    billed_earlier: "Früher schon abgerechnet",
  },
  differenceTitle: "Die Beträge weichen von der Datei ab",
  grossDifference: "Brutto sind es hier {{formAmount}}, in der Datei {{fileAmount}}.",
  openDifference: "Offen sind hier {{formAmount}}, in der Datei {{fileAmount}}.",
  billedEarlier: "Die Summe der Datei enthält die früher abgerechneten {{amount}}.",
  saveAnyway: "Diese Beträge speichern",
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
