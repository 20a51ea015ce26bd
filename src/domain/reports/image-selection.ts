import type { PinWithDrawing } from "@/domain/defects/defect-details"
import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import { isPhoto, type Photo } from "@/domain/attachments/photo"
import type { Attachment } from "@/domain/entities/attachment"

/**
 * Selects the first photo of every record, then the second of every record, and so on, so that one
 * record with many photos does not displace the others. Earlier records take precedence.
 */
export function selectPhotos(attachmentsPerRecord: Attachment[][], maxCount: number): Photo[] {
  return attachmentsPerRecord
    .flatMap((attachments) => attachments.filter(isPhoto).map((photo, index) => ({ photo, index })))
    .sort((left, right) => left.index - right.index)
    .slice(0, maxCount)
    .map(({ photo }) => photo)
}

/** Returns each drawing once, in the order of its first pin. */
export function listPinnedDrawings(pins: PinWithDrawing[]): DrawingWithImage[] {
  const drawingsById = new Map(pins.map(({ drawing }) => [drawing.id, drawing]))
  return [...drawingsById.values()]
}
