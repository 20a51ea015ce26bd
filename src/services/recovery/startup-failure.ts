import { DatabaseOpenError, type DatabaseOpenFailure } from "@/database/open-database"
import { isCorruptionError, isStorageError } from "@/database/sqlite-errors"

export type StartupFailure = DatabaseOpenFailure | "other"

export function classifyStartupError(error: unknown): StartupFailure {
  if (isCorruptionError(error)) return "damaged"
  if (!(error instanceof DatabaseOpenError)) return "other"
  // A full disk fails the first read too, and must not suggest abandoning an intact database.
  return error.reason === "damaged" && isStorageError(error) ? "other" : error.reason
}
