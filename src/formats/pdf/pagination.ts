import { addSpaceAbove, sumHeightsPx, type Fragment } from "@/formats/pdf/blocks"
import type { Section } from "@/formats/pdf/sections"

/**
 * Distributes the sections over pages. The print WebView cannot be left to do this, because on iOS
 * it repeats no table header, numbers no page and ignores `break-after: avoid`.
 */
export function paginateSections(
  sections: Section[],
  widthPx: number,
  heightPx: number,
): Fragment[][] {
  let page: Fragment[] = []
  const pages = [page]

  for (const { content, continuationHeading, spaceAbovePx } of sections) {
    for (const [index, fragment] of content(widthPx).entries()) {
      const isSectionStart = index === 0
      const spacePx = isSectionStart && page.length > 0 ? spaceAbovePx : 0
      if (page.length === 0 || sumHeightsPx(page) + spacePx + fragment.heightPx <= heightPx) {
        page.push(...addSpaceAbove([fragment], spacePx))
      } else {
        const headingFragments = isSectionStart ? [] : (continuationHeading?.(widthPx) ?? [])
        page = [...headingFragments, fragment]
        pages.push(page)
      }
    }
  }
  return pages
}
