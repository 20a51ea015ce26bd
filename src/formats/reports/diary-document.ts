import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import type { DiaryPeriod } from "@/domain/reports/diary-period"
import { renderDocument } from "@/formats/pdf/render-document"
import { createChapter } from "@/formats/pdf/sections"
import { createDiaryEntrySection } from "@/formats/reports/diary-entry-section"
import type { ReportContext } from "@/formats/reports/report-context"
import { createTitleSection } from "@/formats/reports/title-section"

export function renderDiaryDocument(
  context: ReportContext,
  { startDate, endDate }: DiaryPeriod,
  entries: DiaryEntryDetails[],
): string {
  const { t, formatters } = context
  const documentName = t("reports.diary.title")
  const dates = startDate === endDate ? [startDate] : [startDate, endDate]
  return renderDocument(context, documentName, [
    createTitleSection(context, documentName, []),
    ...createChapter(
      dates.map((date) => formatters.formatDate(date)).join(" – "),
      t("projects.recordCounts.diaryEntries", { count: entries.length }),
      entries.map((entry) => createDiaryEntrySection(context, entry)),
    ),
  ])
}
