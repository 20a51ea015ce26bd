import type { common as english } from "@/i18n/en/common"

export const common: typeof english = {
  add: "Hinzufügen",
  all: "Alle",
  cancel: "Abbrechen",
  delete: "Löschen",
  deleted: "Gelöscht",
  deleteTitle: "„{{name}}“ löschen?",
  done: "Fertig",
  edit: "Bearbeiten",
  email: "E-Mail",
  openSettings: "Einstellungen öffnen",
  overdue: "Überfällig",
  phone: "Telefon",
  recordDeleted: "Dieser Eintrag wurde gelöscht",
  save: "Speichern",
  saved: "Gespeichert",
  share: "Teilen",
  today: "Heute",
  yesterday: "Gestern",
  draft: {
    restored: "Ihr Entwurf wurde wiederhergestellt.",
    restoredWithConflicts:
      "Zu Angaben in diesem Entwurf wurden inzwischen neuere Werte gespeichert. Bitte prüfen Sie, dass nichts fehlt oder doppelt ist.",
    discard: "Entwurf verwerfen",
    discardTitle: "Diesen Entwurf verwerfen?",
    discardMessage_zero: "Ihre Eingaben werden gelöscht.",
    discardMessage_one: "Ihre Eingaben werden gelöscht, samt {{count, number}} Anhang.",
    discardMessage_other:
      "Ihre Eingaben werden gelöscht, samt {{count, number}} Fotos und Dateien.",
    confirmDiscard: "Verwerfen",
    keep: "Als Entwurf behalten",
    continueEditing: "Weiter bearbeiten",
    leaveTitle: "Ohne Speichern verlassen?",
  },
  errors: {
    amountRequired: "Geben Sie einen Betrag ein.",
    amountNotANumber: "Geben Sie den Betrag in Ziffern ein, z. B. 1250,50.",
    amountNegative: "Geben Sie einen Betrag ab 0 ein.",
    amountAboveMaximum: "Geben Sie höchstens 1.000.000.000 ein.",
    tooManyDecimals: "Geben Sie höchstens zwei Nachkommastellen ein.",
    vatRateRange: "Geben Sie einen MwSt.-Satz zwischen 0 und 100 % ein.",
    dateRequired: "Wählen Sie ein Datum.",
    emailInvalid: "Geben Sie eine E-Mail-Adresse ein, z. B. name@example.com.",
    nameTooLong: "Kürzen Sie den Text auf höchstens 120 Zeichen.",
    textTooLong: "Kürzen Sie den Text auf höchstens 20.000 Zeichen.",
    attachmentFailed:
      "Noch nicht gespeichert: Ein Foto oder eine Datei fehlt. Prüfen Sie das Formular und speichern Sie dann.",
    saveFailed:
      "Speichern fehlgeschlagen. Ihre Eingaben sind noch da – geben Sie Speicher frei und versuchen Sie es erneut.",
    writeFailed:
      "Das hat nicht geklappt; nichts wurde geändert. Geben Sie Speicher frei und versuchen Sie es erneut.",
  },
}
