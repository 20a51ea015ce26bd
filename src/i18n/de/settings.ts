import type { settings as english } from "@/i18n/en/settings"

export const settings: typeof english = {
  title: "Einstellungen",
  general: "Allgemein",
  version: "Baufolio {{version}}",
  privacy:
    "Ihre Daten bleiben auf diesem Gerät, bis Sie sie teilen. Kein Konto, kein Server, kein Tracking.",
  language: { title: "Sprache", system: "Automatisch" },
  currency: {
    title: "Währung",
    hint: "Für neue Projekte",
    question: "{{currency}} auch für bestehende Projekte verwenden?",
    notConverted:
      "Beträge werden nicht umgerechnet: Die Zahlen bleiben gleich und werden in {{currency}} angezeigt.",
    newProjectsOnly: "Nur neue Projekte",
    allProjects: "Alle Projekte",
    names: {
      EUR: "Euro",
      CHF: "Schweizer Franken",
      GBP: "Britisches Pfund",
      USD: "US-Dollar",
      CAD: "Kanadischer Dollar",
      AUD: "Australischer Dollar",
      NZD: "Neuseeland-Dollar",
      DKK: "Dänische Krone",
      NOK: "Norwegische Krone",
      SEK: "Schwedische Krone",
      PLN: "Polnischer Złoty",
      CZK: "Tschechische Krone",
      RON: "Rumänischer Leu",
      TRY: "Türkische Lira",
      ZAR: "Südafrikanischer Rand",
      INR: "Indische Rupie",
      SGD: "Singapur-Dollar",
      AED: "VAE-Dirham",
    },
  },
  sender: {
    title: "Absender",
    hint: "Für Mängelanzeigen",
    explanation: "Diese Angaben erscheinen als Absender auf Ihren Mängelanzeigen.",
    name: "Name",
    companyName: "Firma",
    address: "Adresse",
  },
}
