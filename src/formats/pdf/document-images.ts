/** Maps an id to a base64 JPEG, or to null for an unreadable file. Omitted images are absent. */
export type ImageMap = ReadonlyMap<string, string | null>

/** The images of one PDF. They are inlined, because iOS loads no local file while printing. */
export interface DocumentImages {
  photosByAttachmentId: ImageMap
  excerptsByDefectId: ImageMap
  overviewsByDrawingId: ImageMap
}
