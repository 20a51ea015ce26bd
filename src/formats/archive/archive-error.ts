export type ArchiveFailure =
  | "not_archive"
  | "unsafe_path"
  | "damaged_json"
  | "newer_version"
  | "invalid_rows"
  | "dangling_rows"
  | "json_too_large"
  | "insufficient_storage"
  | "report_failed"

export class ArchiveError extends Error {
  readonly reason: ArchiveFailure

  constructor(reason: ArchiveFailure, message: string, cause?: unknown) {
    super(message, { cause })
    this.reason = reason
  }
}

export function hasArchiveFailure(error: unknown, reason: ArchiveFailure): boolean {
  return error instanceof ArchiveError && error.reason === reason
}
