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

/** Names the project that makes a backup unreadable. Its `cause` gives the reason. */
export class BackupProjectError extends Error {
  readonly directory: string

  constructor(directory: string, cause: unknown) {
    super(`Cannot read the project in "${directory}"`, { cause })
    this.directory = directory
  }
}

export function hasArchiveFailure(error: unknown, reason: ArchiveFailure): boolean {
  return error instanceof ArchiveError && error.reason === reason
}
