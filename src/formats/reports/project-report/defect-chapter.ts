import type { DefectDetails, DefectHistoryEntry } from "@/domain/defects/defect-details"
import { isDefectOverdue } from "@/domain/defects/defect-status"
import { DEFECT_STATUSES } from "@/domain/entities/defect"
import { listAllDefectPhotos, selectListedRecords } from "@/domain/reports/project-report-data"
import { addHeading, createStack, type Block } from "@/formats/pdf/blocks"
import { createChapter, createSection, type Section } from "@/formats/pdf/sections"
import { joinTexts } from "@/domain/join-texts"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"
import { createDefectSection } from "@/formats/reports/defect-section"
import { createExcerptTile } from "@/formats/reports/drawing-figures"
import { createPhotoGallery } from "@/formats/reports/photo-gallery"
import { describeTruncation } from "@/formats/reports/project-report/truncation-note"
import type { ReportContext } from "@/formats/reports/report-context"
import { describeDefectEvent } from "@/i18n/describe-defect-event"

function createHistory({ t, formatters }: ReportContext, history: DefectHistoryEntry[]): Block {
  const rows = history.map((entry) => {
    const text = joinTexts([describeDefectEvent(entry, t, formatters), entry.comment], ": ")
    return createText(joinTexts([formatters.formatInstant(entry.at), text]), { font: "caption" })
  })
  return addHeading(createText(t("defects.history.title"), CAPTION_STYLE), createStack(rows, 3), 2)
}

function describeStatusCounts({ t, today }: ReportContext, defects: DefectDetails[]): string {
  const statusCounts = DEFECT_STATUSES.map((status) => ({
    label: t(`defects.status.${status}`),
    count: defects.filter((defect) => defect.status === status).length,
  }))
  const overdueCount = defects.filter((defect) => isDefectOverdue(defect, today)).length
  return joinTexts(
    [...statusCounts, { label: t("common.overdue"), count: overdueCount }].map(
      ({ label, count }) => count > 0 && `${label}: ${count}`,
    ),
  )
}

export function createDefectChapter(context: ReportContext, defects: DefectDetails[]): Section[] {
  const title = context.t("projects.tabs.defects")
  if (defects.length === 0) {
    const emptyText = createText(context.t("reports.project.noDefects"))
    return createChapter(title, null, [createSection(emptyText)])
  }
  const sections = selectListedRecords(defects).map((defect) =>
    createDefectSection(context, defect, [
      createPhotoGallery(context, listAllDefectPhotos(defect), {
        lastTile: createExcerptTile(context, defect),
        aside: createHistory(context, defect.history),
      }),
    ]),
  )
  const notes = [describeStatusCounts(context, defects), describeTruncation(context, defects)]
  return createChapter(title, joinTexts(notes, "\n"), sections)
}
