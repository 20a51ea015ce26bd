import type { deadlines as english } from "@/i18n/en/deadlines"

export const deadlines: typeof english = {
  title: "Fristen",
  emptyTitle: "Nichts ist fällig",
  emptyMessage: "Hier erscheinen Mängelfristen, Skontofristen und Fälligkeiten aller Projekte.",
  periods: { overdue: "Überfällig", today: "Heute", thisWeek: "Diese Woche", later: "Später" },
  kinds: {
    defect: "Mängelfrist",
    discount: "Skontofrist",
    payment: "Rechnung fällig",
    retention: "Einbehalt fällig",
  },
  reminders: {
    title: "Erinnerungen",
    switchLabel: "An Fristen erinnern",
    switchHint: "Gegen 8 Uhr am Tag einer Mängel-, Skonto- oder Einbehaltsfrist",
    permissionDenied:
      "Erinnerungen sind aus, weil Baufolio keine Mitteilungen senden darf. Erlauben Sie diese in den Systemeinstellungen und schalten Sie die Erinnerungen dann wieder ein.",
    notificationTitle: "Heute: {{kind}}",
    privateTitle: "Heute endet eine Frist",
    privateBody: "Entsperren Sie Baufolio, um sie zu sehen.",
  },
}
