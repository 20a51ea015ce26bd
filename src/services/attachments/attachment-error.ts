export type AttachmentFailure = "too_large" | "empty_file" | "incomplete_copy" | "unreadable_image"

export class AttachmentError extends Error {
  readonly reason: AttachmentFailure

  constructor(reason: AttachmentFailure, message: string, cause?: unknown) {
    super(message, { cause })
    this.reason = reason
  }
}
