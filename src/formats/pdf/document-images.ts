/** Maps an id to a base64 JPEG, or to null when the file is unreadable. An omitted image has no entry. */
export type ImageMap = ReadonlyMap<string, string | null>

/** The images of one PDF. They are inlined, because iOS loads no local file while printing. */
export interface DocumentImages {
  photosByAttachmentId: ImageMap
  excerptsByDefectId: ImageMap
  overviewsByDrawingId: ImageMap
}
