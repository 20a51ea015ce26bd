import type { schedule as english } from "@/i18n/en/schedule"

export const schedule: typeof english = {
  add: "Bauphase hinzufügen",
  newTitle: "Neue Bauphase",
  editTitle: "Bauphase bearbeiten",
  phases: "Bauphasen",
  name: "Name",
  namePlaceholder: "Fundament, Dach, Estrich …",
  dates: "Termine",
  start: "Beginn",
  end: "Ende",
  date: "Datum",
  milestone: "Meilenstein",
  milestoneHint: "Ein einzelner Termin, etwa eine Abnahme oder die Übergabe.",
  progress: "Fortschritt",
  percentDone: "Erledigt in Prozent",
  percent: "{{percent}} %",
  reached: "Erreicht",
  responsible: "Zuständig",
  chart:
    "Balkenplan der Bauphasen vom {{start}} bis {{end}}. Die Liste darunter nennt die Details.",
  upcomingTitle: "Nächste Bauphasen",
  noUpcomingPhases: "Keine anstehenden Bauphasen",
  emptyTitle: "Noch keine Bauphasen",
  emptyMessage: "Legen Sie Bauphasen und Meilensteine an, um den ganzen Bau im Zeitplan zu sehen.",
  delete: "Bauphase löschen",
  deleteMessage:
    "Die Bauphase wird aus dem Bauzeitenplan entfernt. Gewerk und Firma bleiben erhalten.",
  status: { planned: "Geplant", running: "Läuft", late: "In Verzug", done: "Fertig" },
  zoom: { days: "Tage", weeks: "Wochen", months: "Monate", all: "Alles" },
  errors: {
    nameRequired: "Geben Sie den Namen der Bauphase ein.",
    endBeforeStart: "Wählen Sie ein Ende, das nicht vor dem Beginn liegt.",
    percentDoneRange: "Geben Sie eine ganze Zahl zwischen 0 und 100 ein.",
  },
}
