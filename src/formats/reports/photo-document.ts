import type { PhotoDetails } from "@/domain/documents/attachment-details"
import type { DocumentContext } from "@/formats/document-context"
import { createPhotoFigure } from "@/formats/pdf/image-blocks"
import { renderDocument } from "@/formats/pdf/render-document"
import { createChapter, createSection } from "@/formats/pdf/sections"
import {
  describeAttachment,
  describeAttachmentOwner,
  describeAttachmentTime,
} from "@/i18n/describe-document"

/** Leaves room on the page for a title and a record name of 120 characters each. */
const MAX_PHOTO_HEIGHT_PX = 740

/** One page with the photo under its markup. */
export function renderPhotoDocument(
  context: DocumentContext,
  photo: PhotoDetails,
  jpegBase64: string,
): string {
  const { t, formatters } = context
  const caption = describeAttachmentTime(photo, t, formatters)
  const figure = { jpegBase64, caption, missingText: t("attachments.missingFile") }
  const chapter = createChapter(
    describeAttachment(photo, t),
    describeAttachmentOwner(photo, t, formatters),
    [createSection(createPhotoFigure(figure, photo, MAX_PHOTO_HEIGHT_PX))],
  )
  return renderDocument(context, t(`documents.kinds.${photo.kind}`), chapter)
}
