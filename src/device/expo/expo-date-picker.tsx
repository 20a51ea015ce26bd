import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import type { ReactElement } from "react"
import { Platform } from "react-native"

import type { CalendarViewProps, DatePicker } from "@/device/date-picker"
import { getCalendarDate, parseCalendarDate } from "@/domain/calendar-date"

function CalendarView({
  date,
  locale,
  accessibilityLabel,
  onDateChange,
}: CalendarViewProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      // The calendar keeps its native width.
      style={{ alignSelf: "center" }}
      value={parseCalendarDate(date)}
      locale={locale}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, value) => onDateChange(getCalendarDate(value))}
    />
  )
}

function pickDate(initialDate: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: parseCalendarDate(initialDate),
      onValueChange: (_event, value) => resolve(getCalendarDate(value)),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  })
}

async function dismissDialog(): Promise<void> {
  await DateTimePickerAndroid.dismiss("date")
}

export const expoDatePicker: DatePicker =
  Platform.OS === "android"
    ? { presentation: "dialog", pickDate, dismissDialog }
    : { presentation: "inline", CalendarView }
