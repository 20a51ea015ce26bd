import type { ui as english } from "@/i18n/en/ui"

export const ui: typeof english = {
  addDays: "+{{dayCount}} Tage",
  back: "Zurück",
  calendar: "Kalender",
  choose: "Auswählen",
  chooseDate: "Datum wählen",
  clearField: "{{label}} leeren",
  clearSearch: "Suche leeren",
  close: "Schließen",
  confirmation: "Bestätigung",
  createOption: "„{{name}}“ anlegen",
  dismiss: "Ausblenden",
  loadErrorMessage:
    "Es wurde nichts geändert. Versuchen Sie es erneut oder starten Sie die App neu.",
  loadErrorTitle: "Laden fehlgeschlagen",
  loading: "Wird geladen",
  noMatches: "Keine Treffer",
  noOptions: "Noch nichts zur Auswahl",
  refreshError:
    "Diese Ansicht konnte nicht aktualisiert werden. Gehen Sie zurück und öffnen Sie sie erneut.",
  retry: "Erneut versuchen",
  search: "Suchen",
  searchOrCreate: "Suchen oder anlegen",
  toggleSign: "Vorzeichen wechseln",
  typeToConfirm: "Geben Sie zur Bestätigung „{{text}}“ ein",
  errors: { nameRequired: "Geben Sie einen Namen ein." },
}
