/** Joins the non-empty `parts`. */
export function joinTexts(parts: (string | null | undefined | false)[], separator = " · "): string {
  return parts.filter(Boolean).join(separator)
}
