export type ZipFailure =
  | "not_zip"
  | "truncated"
  | "damaged_directory"
  | "unsupported_entry"
  | "damaged_entry"
  | "size_exceeded"

export class ZipError extends Error {
  readonly reason: ZipFailure

  constructor(reason: ZipFailure, message: string, cause?: unknown) {
    super(message, { cause })
    this.reason = reason
  }
}
