/** Returns the visible text of print HTML, with entities kept and single spaces between words. */
export function extractText(html: string): string {
  return html
    .replace(/<head>.*<\/head>/s, "")
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ")
    .trim()
}

export function listEmbeddedJpegs(html: string): Uint8Array[] {
  return Array.from(html.matchAll(/src="data:image\/jpeg;base64,([^"]*)"/g), ([, base64 = ""]) =>
    Buffer.from(base64, "base64"),
  )
}

/** Returns each pin's number and its position as fractions of the image under it. */
export function listPrintedPins(html: string) {
  const overlays = html.matchAll(/<svg\s+width="(\d+)"\s+height="(\d+)"\s*>(.*?)<\/svg>/gs)
  return Array.from(overlays).flatMap(([, width, height, content = ""]) =>
    Array.from(
      content.matchAll(/cx="([\d.]+)"\s+cy="([\d.]+)".*?>\s*(\d+)\s*<\/text/gs),
      ([, x, y, number]) => ({
        number: Number(number),
        xFraction: Number(x) / Number(width),
        yFraction: Number(y) / Number(height),
      }),
    ),
  )
}
