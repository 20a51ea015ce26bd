import {
  ArchiveError,
  BackupProjectError,
  type ArchiveFailure,
} from "@/formats/archive/archive-error"
import { ZipError, type ZipFailure } from "@/formats/zip/zip-error"
import { AttachmentError } from "@/services/attachments/attachment-error"

export type ImportFailure =
  | Exclude<ZipFailure, "damaged_entry">
  | Exclude<ArchiveFailure, "report_failed">
  | "io_error"

export function classifyArchiveImportError(error: unknown): ImportFailure {
  if (error instanceof BackupProjectError) return classifyArchiveImportError(error.cause)
  // A damaged attachment is skipped, so a damaged entry that ends an import is a manifest.
  if (error instanceof ZipError) {
    return error.reason === "damaged_entry" ? "damaged_json" : error.reason
  }
  if (error instanceof ArchiveError && error.reason !== "report_failed") return error.reason
  // The picked file is empty, or its provider delivered only a part of it.
  if (error instanceof AttachmentError) return "truncated"
  return "io_error"
}
