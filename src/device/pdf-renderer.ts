export const A4_WIDTH_POINTS = 595
export const A4_HEIGHT_POINTS = 842
export const PAGE_MARGIN_POINTS = 42

export interface PdfRenderer {
  /**
   * Prints a self-contained HTML document to A4 and returns the URI of the PDF in the cache
   * directory. The renderer applies `PAGE_MARGIN_POINTS`, so `html` must have a `</head>` tag and
   * must not set page margins.
   */
  renderPdf(html: string): Promise<string>
}
