import { lightFormat } from "date-fns/lightFormat"

/** Returns the local time for a file name, such as "2027-03-15-120000". */
export function formatFileTimestamp(time: Date): string {
  return lightFormat(time, "yyyy-MM-dd-HHmmss")
}
