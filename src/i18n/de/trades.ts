import type { trades as english } from "@/i18n/en/trades"

export const trades: typeof english = {
  all: "Alle Gewerke",
  title: "Gewerke",
  trade: "Gewerk",
  add: "Gewerk hinzufügen",
  newTitle: "Neues Gewerk",
  editTitle: "Gewerk bearbeiten",
  name: "Name",
  namePlaceholder: "Elektro, Dach, Sanitär …",
  budget: "Budget (brutto)",
  budgetHint: "Optional. Die Übersicht vergleicht es mit den Rechnungen und Kosten des Gewerks.",
  noBudget: "Kein Budget",
  totalBudget: "Gesamtbudget",
  manage: "Gewerke und Budgets",
  emptyTitle: "Noch keine Gewerke",
  emptyMessage: "Gewerke gliedern Firmen, Rechnungen und Mängel. Jedes kann ein Budget haben.",
  pickerEmpty: "Noch keine Gewerke. Geben Sie einen Namen ein, um das erste anzulegen.",
  delete: "Gewerk löschen",
  deleteMessage:
    "Das Budget wird mitgelöscht. Firmen, Rechnungen, Kosten, Mängel und Bauphasen bleiben ohne Gewerk erhalten.",
  errors: {
    nameRequired: "Geben Sie den Namen des Gewerks ein.",
    nameTaken: "Dieses Gewerk gibt es schon. Geben Sie einen anderen Namen ein.",
  },
}
