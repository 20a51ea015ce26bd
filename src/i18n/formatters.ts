import { getDecimalSeparator } from "@/domain/amount-input"
import { parseCalendarDate } from "@/domain/calendar-date"

const DATE_STYLES = {
  /** "Mar 15, 2027" */
  medium: { day: "numeric", month: "short", year: "numeric" },
  /** "03/15/2027" */
  numeric: { day: "2-digit", month: "2-digit", year: "numeric" },
  /** "Monday, March 15, 2027" */
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  /** "Mar 15" */
  dayMonth: { day: "numeric", month: "short" },
  /** "Mar 2027" */
  monthYear: { month: "short", year: "numeric" },
  /** "Mar" */
  month: { month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

const INSTANT_STYLE: Intl.DateTimeFormatOptions = {
  ...DATE_STYLES.medium,
  hour: "numeric",
  minute: "2-digit",
}

const NO_BREAK_SPACE = "\u00a0"
const FILE_SIZE_UNITS = ["B", "KB", "MB", "GB", "TB"]

export interface Formatters {
  locale: string
  formatMoney: (cents: number, currency: string) => string
  getCurrencySymbol: (currency: string) => string
  formatPercent: (rateBp: number) => string
  formatNumber: (value: number) => string
  formatFileSize: (sizeBytes: number) => string
  /** `date` is a `YYYY-MM-DD` string. */
  formatDate: (date: string, style?: DateStyle) => string
  /** `instant` is an ISO instant, shown in local time. */
  formatInstant: (instant: string) => string
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE)
}

/** Caches by options, because constructing an Intl format is a slow native call on Hermes. */
function memoizeFormat<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>()
  return (options) => {
    const key = JSON.stringify(options)
    const format = formats.get(key) ?? createFormat(options)
    formats.set(key, format)
    return format
  }
}

export function createFormatters(locale: string): Formatters {
  const decimalSeparator = getDecimalSeparator(locale)
  const getNumberFormat = memoizeFormat(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  )
  const getDateFormat = memoizeFormat(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" }),
  )

  /** A cached format keeps its time zone when the device's changes, so it gets the local fields. */
  function formatLocalTime(time: Date, options: Intl.DateTimeFormatOptions): string {
    return getDateFormat(options).format(
      Date.UTC(
        time.getFullYear(),
        time.getMonth(),
        time.getDate(),
        time.getHours(),
        time.getMinutes(),
      ),
    )
  }

  function formatDate(date: string, style: DateStyle = "medium"): string {
    const text = formatLocalTime(parseCalendarDate(date), DATE_STYLES[style])
    return style === "dayMonth" ? preventLineBreaks(text) : text
  }

  function formatMoney(cents: number, currency: string): string {
    // Negating a zero amount yields -0, which Intl prints with a minus sign.
    const amount = cents === 0 ? 0 : cents / 100
    const text = getNumberFormat({ style: "currency", currency }).format(amount)
    if (text.match(/\d(\D)\d\d\D*$/)?.[1] === decimalSeparator) return text
    // Locales such as en-DE write "€9,840.00" but "9.840,00", and amount fields read the latter.
    const numberText = getNumberFormat({ minimumFractionDigits: 2 }).format(Math.abs(amount))
    return text.replace(/\d.*\d/, numberText)
  }

  function formatFileSize(sizeBytes: number): string {
    const unitIndex = Math.floor(Math.log2(Math.max(sizeBytes, 1)) / 10)
    const size = getNumberFormat({ maximumFractionDigits: 1 }).format(sizeBytes / 1024 ** unitIndex)
    return `${size} ${FILE_SIZE_UNITS[unitIndex]}`
  }

  return {
    locale,
    formatMoney,
    formatFileSize,
    getCurrencySymbol: (currency) => formatMoney(0, currency).replace(/0[.,]00|\s/g, ""),
    formatPercent: (rateBp) =>
      getNumberFormat({ style: "percent", maximumFractionDigits: 2 }).format(rateBp / 10_000),
    formatNumber: (value) => getNumberFormat({ maximumFractionDigits: 2 }).format(value),
    formatDate,
    formatInstant: (instant) => formatLocalTime(new Date(instant), INSTANT_STYLE),
  }
}
