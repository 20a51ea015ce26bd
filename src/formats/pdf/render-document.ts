import type { DocumentContext } from "@/formats/document-context"
import { addSpaceAbove, createColumns, sumHeightsPx, type Fragment } from "@/formats/pdf/blocks"
import { html } from "@/formats/pdf/html"
import { paginateSections } from "@/formats/pdf/pagination"
import type { Section } from "@/formats/pdf/sections"
import { PAGE_HEIGHT_PX, PAGE_WIDTH_PX } from "@/formats/pdf/styles"
import { renderStylesheet } from "@/formats/pdf/stylesheet"
import { joinTexts } from "@/domain/join-texts"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"

const HEADER_SPACE_PX = 20
const PAGE_NUMBER_WIDTH_PX = 120

function layOutPageHeader(title: string, pageLabel: string): Fragment[] {
  const pageLabelBlock = createText(pageLabel, { ...CAPTION_STYLE, align: "right" })
  const columns = [
    { block: createText(title, CAPTION_STYLE) },
    { block: pageLabelBlock, widthPx: PAGE_NUMBER_WIDTH_PX },
  ]
  return createColumns(columns, 10)(PAGE_WIDTH_PX)
}

/** Returns a self-contained HTML document with one `section` element per A4 page. */
export function renderDocument(
  { project, t, formatters }: DocumentContext,
  documentName: string,
  sections: Section[],
): string {
  const title = joinTexts([documentName, project.name])
  const headerHeightPx = sumHeightsPx(layOutPageHeader(title, "")) + HEADER_SPACE_PX
  const pages = paginateSections(sections, PAGE_WIDTH_PX, PAGE_HEIGHT_PX - headerHeightPx)
  const pageMarkup = pages.map((page, index) => {
    const pageLabel = t("reports.pdf.page", { number: index + 1, total: pages.length })
    const fragments = [
      ...layOutPageHeader(title, pageLabel),
      ...addSpaceAbove(page, HEADER_SPACE_PX),
    ]
    return html`<section>${fragments.map((fragment) => fragment.markup)}</section>`
  })

  return html`<!doctype html>
    <html lang="${formatters.locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${PAGE_WIDTH_PX}" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${renderStylesheet()}
      </head>
      <body>
        ${pageMarkup}
      </body>
    </html>`.toString()
}
