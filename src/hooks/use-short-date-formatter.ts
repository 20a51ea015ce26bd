import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"
import { preventLineBreaks } from "@/i18n/formatters"

/** Returns a function that formats a calendar date, without the year when it is the current one. */
export function useShortDateFormatter(): (date: string) => string {
  const { formatDate } = useFormatters()
  const currentYear = useToday().slice(0, 4)
  return (date) =>
    date.startsWith(currentYear)
      ? formatDate(date, "dayMonth")
      : preventLineBreaks(formatDate(date))
}
