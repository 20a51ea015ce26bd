/** Joins the lines of a multi-line address with commas. */
export function formatAddressLine(address: string | null): string | null {
  return address?.replace(/,?\s*\n\s*/g, ", ") ?? null
}
