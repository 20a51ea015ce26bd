export type AttachmentFailure =
  | "camera_denied"
  | "gallery_denied"
  | "picker_failed"
  | "too_large"
  | "empty_file"
  | "incomplete_copy"
  | "unreadable_image"
  | "write_failed"

export class AttachmentError extends Error {
  readonly reason: AttachmentFailure

  constructor(reason: AttachmentFailure, message: string, cause?: unknown) {
    super(message, { cause })
    this.reason = reason
  }
}

export function classifyAttachmentError(error: unknown): AttachmentFailure {
  return error instanceof AttachmentError ? error.reason : "write_failed"
}
