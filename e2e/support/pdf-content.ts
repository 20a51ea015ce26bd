/** Returns the text of all pages with single spaces, and the number of images drawn on them. */
export async function readPdfContent(bytes: Uint8Array) {
  const { getDocument, OPS } = await import("pdfjs-dist/legacy/build/pdf.mjs")
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise
  const textRuns: string[] = []
  let imageCount = 0
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber)
    const { items } = await page.getTextContent()
    const { fnArray: operators } = await page.getOperatorList()
    textRuns.push(...items.flatMap((item) => ("str" in item ? item.str : [])))
    imageCount += operators.filter((operator) => operator === OPS.paintImageXObject).length
  }
  await pdf.destroy()
  return { text: textRuns.join(" ").replace(/\s+/g, " "), imageCount }
}
