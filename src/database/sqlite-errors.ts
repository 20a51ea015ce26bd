/** Drizzle wraps a driver's error in one whose message quotes the parameters, which are user text. */
export function getRootErrorMessage(error: unknown): string {
  if (typeof error !== "object" || error === null) return String(error)
  if ("cause" in error && error.cause !== undefined) return getRootErrorMessage(error.cause)
  return "message" in error ? String(error.message) : ""
}

/** SQLITE_CONSTRAINT. expo-sqlite reports result codes only inside the message. */
export function isConstraintError(error: unknown): boolean {
  return getRootErrorMessage(error).includes("constraint failed")
}

/** SQLITE_CORRUPT or SQLITE_NOTADB. */
export function isCorruptionError(error: unknown): boolean {
  return /disk image is malformed|malformed database schema|not a database/.test(
    getRootErrorMessage(error),
  )
}

/** SQLITE_FULL, SQLITE_IOERR, SQLITE_CANTOPEN or SQLITE_BUSY, none of which implies damage. */
export function isStorageError(error: unknown): boolean {
  return /disk is full|disk I\/O error|unable to open database|database is locked/.test(
    getRootErrorMessage(error),
  )
}
