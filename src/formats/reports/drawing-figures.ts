import type { DefectDetails } from "@/domain/defects/defect-details"
import { calculateDrawingExcerpt } from "@/domain/drawings/drawing-excerpt"
import { getDrawingSize } from "@/domain/drawings/drawing-image"
import type { DefectStatus } from "@/domain/entities/defect"
import { groupByKey } from "@/domain/group-by-key"
import type { Block } from "@/formats/pdf/blocks"
import { createDrawingFigure, TILE_SIZE } from "@/formats/pdf/image-blocks"
import { createChapter, createSection, type Section } from "@/formats/pdf/sections"
import type { ColorName } from "@/formats/pdf/styles"
import type { ReportContext } from "@/formats/reports/report-context"

const OVERVIEW_HEIGHT_PX = 480

export const DEFECT_STATUS_COLORS: Record<DefectStatus, ColorName> = {
  open: "warning",
  in_progress: "info",
  fixed: "success",
  accepted: "muted",
}

/** Returns null for a defect without a pin, and for one whose excerpt exceeds the PDF's limit. */
export function createExcerptTile(
  { t, images }: ReportContext,
  { id, number, status, pin }: DefectDetails,
): Block | null {
  const jpegBase64 = images.excerptsByDefectId.get(id)
  if (pin === null || jpegBase64 === undefined) return null

  const excerpt = calculateDrawingExcerpt(getDrawingSize(pin.drawing), pin)
  const caption = t("reports.pdf.drawing", { title: pin.drawing.title })
  const figure = { jpegBase64, missingText: t("reports.pdf.drawingMissing"), caption }
  const marker = { ...excerpt.pin, number, color: DEFECT_STATUS_COLORS[status] }
  return createDrawingFigure(figure, excerpt.region, TILE_SIZE.height, [marker])
}

/** Shows each whole drawing with the pins of `defects`, and with no other pin. */
export function createDrawingChapter(
  { t, images }: ReportContext,
  defects: DefectDetails[],
): Section[] {
  const markers = defects.flatMap(({ pin, number, status }) =>
    pin ? { ...pin, number, color: DEFECT_STATUS_COLORS[status] } : [],
  )
  const markersByDrawingId = groupByKey(markers, (marker) => marker.drawingId)
  const sections = [...markersByDrawingId].flatMap(([drawingId, drawingMarkers]) => {
    const drawing = drawingMarkers[0]?.drawing
    const jpegBase64 = images.overviewsByDrawingId.get(drawingId)
    if (!drawing || !jpegBase64) return []
    const figure = {
      jpegBase64,
      missingText: t("reports.pdf.drawingMissing"),
      caption: drawing.title,
    }
    const imageSize = getDrawingSize(drawing)
    return createSection(createDrawingFigure(figure, imageSize, OVERVIEW_HEIGHT_PX, drawingMarkers))
  })
  return createChapter(t("reports.pdf.drawings"), t("reports.pdf.drawingsNote"), sections)
}
