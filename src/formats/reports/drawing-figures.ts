import type { DefectDetails } from "@/domain/defects/defect-details"
import { calculateDrawingExcerpt } from "@/domain/drawings/drawing-excerpt"
import { getDrawingSize, type DrawingWithImage } from "@/domain/drawings/drawing-image"
import type { DefectStatus } from "@/domain/entities/defect"
import { joinTexts } from "@/domain/join-texts"
import { listPinnedDrawings } from "@/domain/reports/image-selection"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"
import { createStack, type Block } from "@/formats/pdf/blocks"
import {
  createDrawingFigure,
  listCoveredPins,
  MAX_TILE_HEIGHT_PX,
} from "@/formats/pdf/image-blocks"
import { addSectionTitle, createChapter, createSection, type Section } from "@/formats/pdf/sections"
import type { ColorName } from "@/formats/pdf/styles"
import type { ReportContext } from "@/formats/reports/report-context"

const OVERVIEW_HEIGHT_PX = 780
const NOTE_GAP_PX = 4

export const DEFECT_STATUS_COLORS: Record<DefectStatus, ColorName> = {
  open: "warning",
  in_progress: "info",
  fixed: "success",
  accepted: "muted",
}

/** Returns null for a defect without a pin, and a note when the excerpt exceeds the PDF's limit. */
export function createExcerptTile(
  { t, images }: ReportContext,
  { id, number, status, pin }: DefectDetails,
): Block | null {
  if (pin === null) return null
  const jpegBase64 = images.excerptsByDefectId.get(id)
  if (jpegBase64 === undefined) {
    return createText(t("reports.pdf.omittedExcerpt", { title: pin.drawing.title }), CAPTION_STYLE)
  }

  const excerpt = calculateDrawingExcerpt(getDrawingSize(pin.drawing), pin)
  const caption = t("reports.pdf.drawing", { title: pin.drawing.title })
  const figure = { jpegBase64, missingText: t("reports.pdf.drawingMissing"), caption }
  const marker = { ...excerpt.pin, number, color: DEFECT_STATUS_COLORS[status] }
  return createDrawingFigure(figure, excerpt.region, MAX_TILE_HEIGHT_PX, [marker])
}

function createOverviewSection(
  { t, images }: ReportContext,
  drawing: DrawingWithImage,
  defects: DefectDetails[],
): Section {
  const markers = defects.flatMap(({ pin, number, status }) =>
    pin?.drawingId === drawing.id ? { ...pin, number, color: DEFECT_STATUS_COLORS[status] } : [],
  )
  const figure = {
    jpegBase64: images.overviewsByDrawingId.get(drawing.id) ?? null,
    missingText: t("reports.pdf.drawingMissing"),
    caption: null,
  }
  const imageSize = getDrawingSize(drawing)
  const numbers = listCoveredPins(imageSize, OVERVIEW_HEIGHT_PX, markers)
    .map(({ number }) => number)
    .join(", ")
  const content = createStack(
    [
      createDrawingFigure(figure, imageSize, OVERVIEW_HEIGHT_PX, markers),
      createText(numbers === "" ? null : t("reports.pdf.coveredPins", { numbers }), CAPTION_STYLE),
    ],
    NOTE_GAP_PX,
  )
  return addSectionTitle(drawing.title, createSection(content))
}

/** Shows each drawing with the pins of `defects` only, and names those that exceed the PDF's limit. */
export function createDrawingChapter(context: ReportContext, defects: DefectDetails[]): Section[] {
  const { t, images, omittedImageLocation } = context
  const drawings = listPinnedDrawings(defects.flatMap((defect) => defect.pin ?? []))
  const sections = drawings
    .filter(({ id }) => images.overviewsByDrawingId.has(id))
    .map((drawing) => createOverviewSection(context, drawing, defects))
  const omittedTitles = drawings
    .filter(({ id }) => !images.overviewsByDrawingId.has(id))
    .map(({ title }) => title)
  const omissionNote =
    omittedTitles.length > 0 &&
    t(`reports.pdf.omittedDrawings.${omittedImageLocation}`, { titles: omittedTitles.join(", ") })
  const note = joinTexts([t("reports.pdf.drawingsNote"), omissionNote], "\n")
  return createChapter(t("reports.pdf.drawings"), note, sections)
}
