import { selectListedRecords, type PhaseRecord } from "@/domain/reports/project-report-data"
import { COMPLETE_PERCENT, getPhaseStatus, type PhaseStatus } from "@/domain/schedule/phase-status"
import {
  createTimeline,
  getDayCenterX,
  getRangeSpan,
  type Timeline,
} from "@/domain/schedule/timeline"
import type { DocumentContext } from "@/formats/document-context"
import { createGrid, createSvg, type Block } from "@/formats/pdf/blocks"
import { html, type Html } from "@/formats/pdf/html"
import { createChapter, type Section } from "@/formats/pdf/sections"
import { renderProgressBar, renderRectangle } from "@/formats/pdf/shapes"
import { COLORS, type ColorName } from "@/formats/pdf/styles"
import { createDetailCell, createTable, type TableRow } from "@/formats/pdf/table"
import { joinTexts } from "@/domain/join-texts"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"
import { describeTruncation } from "@/formats/reports/project-report/truncation-note"

const CHART_WIDTH_PX = 290
const CHART_ROW_HEIGHT_PX = 31
const BAR_SHAPE = { y: 10, height: 10 }
const MIN_BAR_WIDTH_PX = 2

const STATUS_COLORS: Record<PhaseStatus, ColorName> = {
  planned: "muted",
  running: "info",
  late: "destructive",
  done: "success",
}

function renderPhaseShape(timeline: Timeline, phase: PhaseRecord, color: ColorName): Html {
  if (phase.milestone) {
    const x = getDayCenterX(timeline, phase.start)
    return html`<path d="M${x} 9 l6 6 l-6 6 l-6 -6 Z" fill="${COLORS[color]}" />`
  }
  const span = getRangeSpan(timeline, phase)
  const track = { ...BAR_SHAPE, x: span.x, width: Math.max(span.width, MIN_BAR_WIDTH_PX) }
  return renderProgressBar(track, phase.percentDone / COMPLETE_PERCENT, color)
}

function renderTodayLine(timeline: Timeline, today: string): Html | null {
  if (today < timeline.start || today > timeline.end) return null
  const x = getDayCenterX(timeline, today)
  return renderRectangle({ x, y: 0, width: 1, height: CHART_ROW_HEIGHT_PX }, "border")
}

function createPhaseRow(
  { t, formatters, today }: DocumentContext,
  timeline: Timeline,
  phase: PhaseRecord,
): TableRow {
  const status = getPhaseStatus(phase, today)
  const color = STATUS_COLORS[status]
  const dates = phase.milestone ? [phase.start] : [phase.start, phase.end]
  const period = dates.map((date) => formatters.formatDate(date, "numeric")).join(" – ")
  const progress = phase.milestone
    ? t("schedule.milestone")
    : t("schedule.percent", { percent: phase.percentDone })
  const shapes = html`${renderTodayLine(timeline, today)}${renderPhaseShape(timeline, phase, color)}`
  return {
    cells: [
      createDetailCell(phase.name, joinTexts([period, phase.companyName ?? phase.tradeName]), {
        font: "strong",
      }),
      createDetailCell(t(`schedule.status.${status}`), progress, { color }),
      createSvg(CHART_ROW_HEIGHT_PX, () => shapes),
    ],
  }
}

function createAxisLabels({ formatters }: DocumentContext, { start, end }: Timeline): Block {
  const startLabel = createText(formatters.formatDate(start), CAPTION_STYLE)
  const endLabel = createText(formatters.formatDate(end), { ...CAPTION_STYLE, align: "right" })
  return createGrid([startLabel, endLabel], 2, 0)
}

export function createScheduleChapter(context: DocumentContext, phases: PhaseRecord[]): Section[] {
  const { t } = context
  const listedPhases = selectListedRecords(phases)
  const dates = listedPhases.flatMap((phase) => [phase.start, phase.end]).sort()
  const start = dates.at(0)
  const end = dates.at(-1)
  if (start === undefined || end === undefined) return []

  const timeline = createTimeline({ start, end }, "all", CHART_WIDTH_PX)
  const table = createTable(
    [
      { header: t("reports.columns.phase") },
      { header: t("reports.columns.status"), widthPx: 90 },
      { header: createAxisLabels(context, timeline), widthPx: CHART_WIDTH_PX },
    ],
    listedPhases.map((phase) => createPhaseRow(context, timeline, phase)),
  )
  const notes = [t("reports.project.scheduleLegend"), describeTruncation(context, phases)]
  return createChapter(t("reports.project.schedule"), joinTexts(notes, "\n"), [table])
}
