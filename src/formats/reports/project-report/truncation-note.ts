import { MAX_LISTED_RECORD_COUNT } from "@/domain/reports/project-report-data"
import type { DocumentContext } from "@/formats/document-context"

/** Returns null unless `records` has more entries than the report lists. */
export function describeTruncation(
  { t, formatters }: DocumentContext,
  records: unknown[],
): string | null {
  if (records.length <= MAX_LISTED_RECORD_COUNT) return null
  return t("reports.project.truncated", {
    listed: formatters.formatNumber(MAX_LISTED_RECORD_COUNT),
    total: formatters.formatNumber(records.length),
  })
}
