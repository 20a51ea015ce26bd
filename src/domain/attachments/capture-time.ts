import { parseISO } from "date-fns/parseISO"

import { instantSchema } from "@/domain/entities/column-schemas"

/**
 * Converts the EXIF tags DateTimeOriginal (`YYYY:MM:DD HH:mm:ss`) and OffsetTimeOriginal to an
 * instant. Without an offset the time is read as device-local.
 */
export function parseCaptureTime(dateTime: unknown, offset: unknown): string | null {
  if (typeof dateTime !== "string") return null
  const isoDateTime = dateTime.replace(/^(\d{4}):(\d{2}):(\d{2}) /, "$1-$2-$3T")
  const captureTime = parseISO(typeof offset === "string" ? isoDateTime + offset : isoDateTime)
  // An offset can push the year outside 0000 to 9999, and an import would reject that instant.
  return instantSchema.safeParse(captureTime.toJSON()).data ?? null
}
