import { BYTES_PER_MEGABYTE, MAX_NAME_LENGTH } from "@/domain/limits"
import { truncateText } from "@/domain/truncate-text"

export const MAX_DRAWING_FILE_BYTES = 50 * BYTES_PER_MEGABYTE
export const MAX_DRAWING_PAGE_COUNT = 50

/** Returns "(2/3) Floor plans". The page comes first, so that it survives an ellipsis. */
export function buildPageTitle(fileTitle: string, pageNumber: number, pageCount: number): string {
  return pageCount === 1
    ? fileTitle
    : truncateText(`(${pageNumber}/${pageCount}) ${fileTitle}`, MAX_NAME_LENGTH)
}
