import type { search as english } from "@/i18n/en/search"

export const search: typeof english = {
  title: "Suche",
  fieldLabel: "Alle Projekte durchsuchen",
  promptTitle: "Alles wiederfinden",
  promptMessage: "Geben Sie mindestens zwei Zeichen aus Name, Nummer, Titel oder Notiz ein.",
  noResultsTitle: "Keine Treffer für „{{query}}“",
  noResultsMessage: "Prüfen Sie die Schreibweise oder suchen Sie nach einem Teil des Wortes.",
  truncated: "Nur die ersten {{count, number}} werden angezeigt. Grenzen Sie die Suche weiter ein.",
  groups: {
    project: "Projekte",
    invoice: "Rechnungen",
    cost: "Kosten",
    defect: "Mängel",
    diary: "Bautagebuch",
    document: "Dokumente",
    company: "Firmen",
  },
}
