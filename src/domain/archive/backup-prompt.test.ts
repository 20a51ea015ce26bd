import { isBackupPromptDue } from "@/domain/archive/backup-prompt"

function toLocalNoon(date: string | null) {
  return date && new Date(`${date}T12:00:00`).toISOString()
}

test.each([
  { firstChangeDate: null, dismissalDate: null, expected: false },
  { firstChangeDate: "2027-03-02", dismissalDate: null, expected: false },
  { firstChangeDate: "2027-03-01", dismissalDate: null, expected: true },
  { firstChangeDate: "2027-01-01", dismissalDate: "2027-03-02", expected: false },
  { firstChangeDate: "2027-01-01", dismissalDate: "2027-03-01", expected: true },
])(
  "on 2027-03-15, a change on $firstChangeDate and a dismissal on $dismissalDate give $expected",
  ({ firstChangeDate, dismissalDate, expected }) => {
    const settings = {
      firstChangeSinceBackupAt: toLocalNoon(firstChangeDate),
      backupPromptDismissedAt: toLocalNoon(dismissalDate),
    }

    expect(isBackupPromptDue(settings, "2027-03-15")).toBe(expected)
  },
)
