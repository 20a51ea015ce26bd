import { buildSearchText } from "@/domain/search-text"

const LEADING_CONTEXT_LENGTH = 28
const TRAILING_CONTEXT_LENGTH = 160

export interface SearchExcerpt {
  before: string
  match: string
  after: string
}

/** Returns the smallest length up to `maxLength` for which the monotonic `predicate` holds. */
function findMinimumLength(maxLength: number, predicate: (length: number) => boolean): number {
  let lowerBound = 0
  let upperBound = maxLength
  while (lowerBound < upperBound) {
    const length = Math.floor((lowerBound + upperBound) / 2)
    if (predicate(length)) upperBound = length
    else lowerBound = length + 1
  }
  return upperBound
}

function shortenLeadingContext(text: string): string {
  if (text.length <= LEADING_CONTEXT_LENGTH) return text
  return `…${text.slice(-LEADING_CONTEXT_LENGTH).replace(/^\S*\s/, "")}`
}

/**
 * Locates the first match of `terms` in the original text. Normalization changes lengths ("ß" becomes
 * "ss"), so the match is found as the shortest prefix that matches, and its shortest such suffix.
 */
export function findSearchExcerpt(value: string, terms: string[]): SearchExcerpt | null {
  function containsTerm(candidate: string): boolean {
    const searchText = buildSearchText([candidate])
    return terms.some((term) => searchText.includes(term))
  }

  const text = value.normalize("NFC").replace(/\s+/g, " ")
  if (!containsTerm(text)) return null

  const endIndex = findMinimumLength(text.length, (length) => containsTerm(text.slice(0, length)))
  const matchLength = findMinimumLength(endIndex, (length) =>
    containsTerm(text.slice(endIndex - length, endIndex)),
  )
  return {
    before: shortenLeadingContext(text.slice(0, endIndex - matchLength)),
    match: text.slice(endIndex - matchLength, endIndex),
    after: text.slice(endIndex, endIndex + TRAILING_CONTEXT_LENGTH),
  }
}
