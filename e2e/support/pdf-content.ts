/** Returns the text of all pages with single spaces, and the pixel size of each image drawn on them. */
export async function readPdfContent(bytes: Uint8Array) {
  const { getDocument, OPS } = await import("pdfjs-dist/legacy/build/pdf.mjs")
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise
  const textRuns: string[] = []
  const imageSizes: { width: number; height: number }[] = []
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber)
    const { items } = await page.getTextContent()
    const { fnArray: operators, argsArray } = await page.getOperatorList()
    textRuns.push(...items.flatMap((item) => ("str" in item ? item.str : [])))
    for (const [index, operator] of operators.entries()) {
      if (operator !== OPS.paintImageXObject) continue
      const [, width, height] = argsArray[index] as [id: string, width: number, height: number]
      imageSizes.push({ width, height })
    }
  }
  await pdf.destroy()
  return { text: textRuns.join(" ").replace(/\s+/g, " "), imageSizes }
}
