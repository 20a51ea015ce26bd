/** Cuts `text` to `maxLength` UTF-16 code units, leaving no half surrogate pair or trailing space. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/\p{Cs}/gu, "")
    .trimEnd()
}
