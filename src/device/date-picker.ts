import type { ComponentType } from "react"

export interface CalendarViewProps {
  /** `YYYY-MM-DD`. */
  date: string
  locale: string
  accessibilityLabel: string
  onDateChange: (date: string) => void
}

/** iOS shows a calendar inside the app's own sheet; Android opens the system dialog. */
export type DatePicker =
  | { presentation: "inline"; CalendarView: ComponentType<CalendarViewProps> }
  | {
      presentation: "dialog"
      /** Returns null when the dialog is dismissed. */
      pickDate(initialDate: string): Promise<string | null>
      dismissDialog(): Promise<void>
    }
