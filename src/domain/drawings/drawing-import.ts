import { BYTES_PER_MEGABYTE, MAX_NAME_LENGTH } from "@/domain/limits"

export const MAX_DRAWING_FILE_BYTES = 50 * BYTES_PER_MEGABYTE
export const MAX_DRAWING_PAGE_COUNT = 50

/** Returns "Floor plans (2/3)" for a page of a multi-page file, within the title limit. */
export function buildPageTitle(fileTitle: string, pageNumber: number, pageCount: number): string {
  if (pageCount === 1) return fileTitle
  const suffix = ` (${pageNumber}/${pageCount})`
  // The cut can split a surrogate pair.
  return fileTitle.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/\p{Cs}/u, "") + suffix
}
