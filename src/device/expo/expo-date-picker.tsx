import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { parseISO } from "date-fns/parseISO"
import type { ReactElement } from "react"
import { Platform } from "react-native"

import type { CalendarViewProps, DatePicker } from "@/device/date-picker"
import { formatISO } from "date-fns/formatISO"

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
      value={parseISO(date)}
      locale={locale}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, value) => onDateChange(formatISO(value, { representation: "date" }))}
    />
  )
}

function pickDate(initialDate: string): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: "date",
      value: parseISO(initialDate),
      onValueChange: (_event, value) => resolve(formatISO(value, { representation: "date" })),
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
