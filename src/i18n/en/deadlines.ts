export const deadlines = {
  title: "Deadlines",
  emptyTitle: "Nothing is due",
  emptyMessage: "Defect deadlines, discount deadlines and due dates of all projects appear here.",
  periods: { overdue: "Overdue", today: "Today", thisWeek: "This week", later: "Later" },
  kinds: {
    defect: "Defect deadline",
    discount: "Discount deadline",
    payment: "Invoice due",
    retention: "Retention due",
  },
  reminders: {
    title: "Reminders",
    switchLabel: "Deadline reminders",
    switchHint: "Around 08:00 on the day of a defect, discount or retention deadline",
    permissionDenied:
      "Reminders are off because Baufolio may not send notifications. Allow them in the system settings, then switch reminders on again.",
    notificationTitle: "Today: {{kind}}",
    privateTitle: "A deadline is due today",
    privateBody: "Unlock Baufolio to see it.",
  },
}
