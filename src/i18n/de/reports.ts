import type { reports as english } from "@/i18n/en/reports"

export const reports: typeof english = {
  sharePdf: "PDF teilen",
  creating: "Die Datei wird erstellt …",
  amounts: {
    netCents: "Netto",
    vatCents: "MwSt.",
    grossCents: "Brutto",
    paidCents: "Bezahlt",
    realizedSavingCents: "Skonto gespart",
    deductionCents: "Abzüge",
    retainedCents: "Einbehalten",
    openCents: "Offen",
    overpaidCents: "Überzahlt",
    overdueCents: "Überfällig",
    potentialSavingCents: "Skonto möglich",
  },
  paymentTypes: {
    payment: "Zahlung",
    refund: "Erstattung",
    retention_payout: "Auszahlung Einbehalt",
  },
  columns: {
    type: "Art",
    date: "Datum",
    month: "Monat",
    status: "Status",
    description: "Bezeichnung",
    invoice: "Rechnung",
    defect: "Mangel",
    defectNumber: "Nr.",
    phase: "Bauphase",
  },
  pdf: {
    page: "Seite {{number}} von {{total}}",
    continued: "Fortsetzung",
    preparedBy: "Erstellt von",
    createdOn: "Stand",
    responsible: "Zuständig",
    defectNumberPrefix: "Nr. {{number}}:",
    repairPhoto: "Behebung",
    photoMissing: "Die Fotodatei fehlt oder ist beschädigt",
    drawing: "Plan: {{title}}",
    drawings: "Pläne",
    drawingsNote: "Jede Markierung zeigt die Nummer ihres Mangels.",
    drawingMissing: "Die Plandatei fehlt oder ist beschädigt",
    omittedExcerpt: "Im Plan „{{title}}“ markiert. Der Ausschnitt ist hier nicht abgedruckt.",
    omittedDrawings: {
      archive: "Hier nicht abgedruckt, aber im Projektarchiv: {{titles}}",
      app: "Hier nicht abgedruckt, aber beim Absender erhältlich: {{titles}}",
    },
    omittedPhotos: {
      archive_one: "{{count, number}} Foto ist hier nicht abgedruckt. Es liegt im Projektarchiv.",
      archive_other:
        "{{count, number}} Fotos sind hier nicht abgedruckt. Sie liegen im Projektarchiv.",
      app_one: "{{count, number}} Foto ist hier nicht abgedruckt. Es ist beim Absender erhältlich.",
      app_other:
        "{{count, number}} Fotos sind hier nicht abgedruckt. Sie sind beim Absender erhältlich.",
    },
  },
  project: {
    title: "Projektbericht",
    totalCosts: "Gesamtkosten",
    settlement: "Zahlungsstand",
    openItems: "Offene Posten",
    total: "Gesamt",
    budget: "Budget nach Gewerk (brutto)",
    unbudgetedCosts: "Auch Kosten ohne Budget mindern den verbleibenden Gesamtbetrag.",
    noDefects: "Es sind keine Mängel erfasst.",
    invoices: "Rechnungen",
    allInvoices: "Alle Rechnungen",
    costItems: "Nebenkosten und sonstige Kosten",
    allCostItems: "Alle Kosten",
    dueOn: "fällig {{date}}",
    cumulativeNet: "Netto kumuliert: {{amount}}",
    outdatedInvoice:
      "Neu zu berechnen: Eine frühere Rechnung wurde nach der Berechnung dieses Nettobetrags geändert.",
    creditsInvoice: "Gutschrift zu Rechnung {{number}}",
    discountOffer: "{{amount}} Skonto bis {{date}}",
    retentionDue: "Einbehalt fällig am {{date}}",
    schedule: "Bauzeitenplan",
    scheduleLegend:
      "Die Füllung zeigt den Fortschritt, eine senkrechte Linie den Stand des Berichts.",
    otherPhotos: "Weitere Fotos",
    omittedFiles:
      "Belege, Dokumente und Pläne ohne Markierung sind nicht abgedruckt. Sie liegen im Projektarchiv.",
    truncated:
      "Aufgeführt sind die letzten {{listed}} von {{total}}. Die Datei project.json im Projektarchiv enthält alle.",
  },
  notice: {
    title: "Mängelanzeige",
    create: "Mängelanzeige erstellen",
    recipient: "Empfänger",
    sender: "Absender",
    replyTo: "Rückmeldung an",
    project: "Bauvorhaben",
    request_one:
      "Auf der Baustelle wurde der folgende Mangel festgestellt. Bitte beheben Sie ihn, beachten Sie eine angegebene Frist, bestätigen Sie die Behebung im Feld darunter und senden Sie diese Anzeige zurück.",
    request_other:
      "Auf der Baustelle wurden die folgenden {{count, number}} Mängel festgestellt. Bitte beheben Sie diese, beachten Sie die angegebenen Fristen, bestätigen Sie jede Behebung im zugehörigen Feld und senden Sie diese Anzeige zurück.",
    partialRequest_one:
      "Von den folgenden Mängeln ist noch {{count, number}} zu beheben. Bitte beachten Sie eine angegebene Frist, bestätigen Sie die Behebung im zugehörigen Feld und senden Sie diese Anzeige zurück.",
    partialRequest_other:
      "Von den folgenden Mängeln sind noch {{count, number}} zu beheben. Bitte beachten Sie die angegebenen Fristen, bestätigen Sie jede Behebung im zugehörigen Feld und senden Sie diese Anzeige zurück.",
    noRequest: "Alles hier Aufgeführte ist behoben. Diese Anzeige ist für Ihre Unterlagen.",
    repairedOn: "Behoben am",
    signature: "Name und Unterschrift",
    scopes: { company: "Eine Firma", filter: "Aktueller Filter" },
    filterSummary_one: "{{count, number}} Mangel entspricht dem aktuellen Filter.",
    filterSummary_other: "{{count, number}} Mängel entsprechen dem aktuellen Filter.",
    severalCompanies: "Die Anzeige nennt {{companyCount}} Firmen und hat keinen Empfänger.",
    companySummary_one:
      "Die Anzeige enthält {{count, number}} zu behebenden Mangel und keine Preise.",
    companySummary_other:
      "Die Anzeige enthält {{count, number}} zu behebende Mängel und keine Preise.",
    noCompanies:
      "Keine Firma hat zu behebende Mängel. Weisen Sie zuerst einem Mangel eine Firma zu.",
    chooseCompany: "Wählen Sie den Empfänger der Anzeige.",
    noDefects: "Diese Firma hat keine zu behebenden Mängel.",
    senderMissing: "Die Anzeige hat keinen Absender, weil Ihre Angaben noch fehlen.",
    addSender: "Absender eingeben",
  },
  diary: {
    title: "Bautagebuch",
    create: "Bautagebuch als PDF",
    sheetTitle: "Bautagebuch als PDF",
    periods: { day: "Ein Tag", range: "Mehrere Tage" },
    startDate: "Von",
    endDate: "Bis",
    summary_one: "Das PDF enthält {{count, number}} Eintrag.",
    summary_other: "Das PDF enthält {{count, number}} Einträge.",
    noEntries: "In diesem Zeitraum gibt es keine Einträge.",
    signedOn: "Unterschrieben am {{time}}",
    addition: "Ergänzung vom {{time}}",
  },
  csv: {
    title: "CSV für die Buchhaltung",
    explanation: "Eine Tabelle mit allen Rechnungen, Kosten und Zahlungen dieses Projekts.",
    format: "Tabellenformat",
    dialects: { english: "Englisch", german: "Deutsch", swiss: "Schweizerisch" },
    examples: {
      english: "1234.50 · Trennzeichen Komma",
      german: "1234,50 · Trennzeichen Semikolon",
      swiss: "1234.50 · Trennzeichen Semikolon",
    },
    share: "CSV teilen",
  },
  errors: {
    endBeforeStart: "Wählen Sie einen letzten Tag, der nicht vor dem ersten liegt.",
    creationFailed:
      "Die Datei konnte nicht erstellt werden. Geben Sie Speicher frei und versuchen Sie es erneut.",
  },
}
