import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SectionHeading } from "@/components/ui/section-heading"
import { addCalendarDays } from "@/domain/calendar-date"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

export interface DayHeadingProps {
  date: string
  className?: string
}

export function DayHeading({ date, className }: DayHeadingProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const today = useToday()

  function formatTitle(): string {
    if (date === today) return `${t("common.today")} · ${formatDate(date)}`
    if (date === addCalendarDays(today, -1)) return `${t("common.yesterday")} · ${formatDate(date)}`
    return formatDate(date, "full")
  }

  return <SectionHeading title={formatTitle()} className={className} />
}
