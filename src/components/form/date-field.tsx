import Calendar from "lucide-react-native/icons/calendar"
import { type ComponentType, type ReactElement, useState } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FieldButton } from "@/components/form/field-button"
import { FieldFrame } from "@/components/form/field-frame"
import type { FieldProps } from "@/components/form/field-props"
import { useField } from "@/components/form/use-field"
import { Button } from "@/components/ui/button"
import { Capsule } from "@/components/ui/capsule"
import { Sheet } from "@/components/ui/sheet"
import type { CalendarViewProps } from "@/device/date-picker"
import { addCalendarDays } from "@/domain/calendar-date"
import { useFormatters } from "@/hooks/use-formatters"
import { useAdapters } from "@/hooks/use-service-context"
import { useToday } from "@/hooks/use-today"

const SHORTCUT_DAY_COUNTS = [7, 14, 30]

export interface DateFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  /** Allows the empty value "". */
  isClearable?: boolean
  /** Offers +7, +14 and +30 days from this date, or from today when it is "". */
  shortcutBaseDate?: string
}

/** Edits a `YYYY-MM-DD` value with the platform's date picker. */
export function DateField<TValues extends FieldValues, TOutput>(
  props: DateFieldProps<TValues, TOutput>,
): ReactElement {
  const { label, isClearable, shortcutBaseDate } = props
  const { t } = useTranslation()
  const { datePicker } = useAdapters()
  const { formatDate } = useFormatters()
  const today = useToday()
  const field = useField(props)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const baseDate = shortcutBaseDate || today
  const initialDate = field.value || baseDate

  async function openPicker(): Promise<void> {
    if (datePicker.presentation === "inline") {
      setIsSheetOpen(true)
      return
    }
    const pickedDate = await datePicker.pickDate(initialDate)
    if (pickedDate) field.setValue(pickedDate)
  }

  function handleConfirm(date: string): void {
    setIsSheetOpen(false)
    field.setValue(date)
  }

  return (
    <FieldFrame {...field.frameProps}>
      <FieldButton
        label={label}
        valueText={field.value ? formatDate(field.value) : undefined}
        placeholder={t("ui.chooseDate")}
        icon={Calendar}
        isInvalid={field.isInvalid}
        onPress={() => void openPicker()}
        onClear={isClearable ? () => field.setValue("") : undefined}
      />
      {shortcutBaseDate !== undefined && (
        <View className="flex-row flex-wrap gap-x-2">
          {SHORTCUT_DAY_COUNTS.map((dayCount) => {
            const date = addCalendarDays(baseDate, dayCount)
            const shortcutLabel = t("ui.addDays", { dayCount })
            return (
              <Capsule
                key={dayCount}
                label={shortcutLabel}
                aria-label={`${label}: ${shortcutLabel}`}
                isSelected={date === field.value}
                onPress={() => field.setValue(date)}
              />
            )
          })}
        </View>
      )}
      {datePicker.presentation === "inline" && (
        <Sheet isOpen={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
          <CalendarForm
            CalendarView={datePicker.CalendarView}
            initialDate={initialDate}
            onConfirm={handleConfirm}
          />
        </Sheet>
      )}
    </FieldFrame>
  )
}

interface CalendarFormProps {
  CalendarView: ComponentType<CalendarViewProps>
  initialDate: string
  onConfirm: (date: string) => void
}

// The calendar also reports a change when its month wheel turns, so a button confirms the date.
function CalendarForm({ CalendarView, initialDate, onConfirm }: CalendarFormProps): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const [date, setDate] = useState(initialDate)
  return (
    <>
      <CalendarView
        date={date}
        locale={locale}
        accessibilityLabel={t("ui.calendar")}
        onDateChange={setDate}
      />
      <Button label={t("common.done")} onPress={() => onConfirm(date)} />
    </>
  )
}
