import { isPhoto, type Photo } from "@/domain/attachments/photo"
import type { Attachment } from "@/domain/entities/attachment"
import { createStack, type Block } from "@/formats/pdf/blocks"
import { createGallery, createPhotoFigure } from "@/formats/pdf/image-blocks"
import { joinTexts } from "@/domain/join-texts"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"
import type { ReportContext } from "@/formats/reports/report-context"

function createPhotoTile({ t, formatters, images }: ReportContext, photo: Photo): Block | null {
  const jpegBase64 = images.photosByAttachmentId.get(photo.id)
  if (jpegBase64 === undefined) return null
  const caption = joinTexts([
    photo.defectEventId !== null && t("reports.pdf.repairPhoto"),
    photo.title,
    formatters.formatInstant(photo.takenAt ?? photo.createdAt),
  ])
  const missingText = t("reports.pdf.photoMissing")
  return createPhotoFigure({ jpegBase64, missingText, caption }, photo)
}

interface GalleryOptions {
  /** Follows the photos. */
  lastTile?: Block | null
  /** Fills the rest of the last row. Without it, one or two tiles are printed larger. */
  aside?: Block
}

/** Shows the embedded photos, and says where the other photos are. */
export function createPhotoGallery(
  context: ReportContext,
  attachments: Attachment[],
  { lastTile = null, aside }: GalleryOptions = {},
): Block {
  const photoTiles = attachments.filter(isPhoto).map((photo) => createPhotoTile(context, photo))
  const count = photoTiles.filter((tile) => tile === null).length
  const omissionNote =
    count > 0
      ? context.t(`reports.pdf.omittedPhotos.${context.omittedImageLocation}`, { count })
      : null
  const tiles = [...photoTiles, lastTile].filter((tile) => tile !== null)
  const columnCount = aside === undefined && tiles.length <= 2 ? 2 : 3
  return createStack(
    [createGallery(tiles, columnCount, aside), createText(omissionNote, CAPTION_STYLE)],
    4,
  )
}
