import type { Font } from "@/formats/pdf/styles"

/** Upper bounds of the glyph widths in Helvetica, Arial and Roboto. The first match applies. */
const GLYPH_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[ \u00a0\u202f.,:;!|'’Iijl]/, 0.28],
  [/[frt()-]/, 0.35],
  [/[mwMæœ%]/, 0.92],
  [/[W@ÆŒ—…]/, 1.02],
  [/[a-z\dß-ÿ€$£/]/, 0.57],
  [/[\p{Script=Latin}\p{ASCII}–·°„“”]/u, 0.78],
  [/[\p{Script=Cyrillic}\p{Script=Greek}]/u, 0.85],
]
/** Covers CJK characters and emoji. */
const MAX_GLYPH_WIDTH_EM = 1.3
const BOLD_WIDTH_FACTOR = 1.08

const glyphWidthCache = new Map<string, number>()

function getGlyphWidthEm(character: string): number {
  let widthEm = glyphWidthCache.get(character)
  if (widthEm === undefined) {
    widthEm =
      GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? MAX_GLYPH_WIDTH_EM
    glyphWidthCache.set(character, widthEm)
  }
  return widthEm
}

/** Returns an upper bound for the width of one line of text. */
export function estimateTextWidthPx(text: string, { sizePx, isBold }: Font): number {
  let widthEm = 0
  for (const character of text) widthEm += getGlyphWidthEm(character)
  return widthEm * sizePx * (isBold ? BOLD_WIDTH_FACTOR : 1)
}

/** Breaks at spaces, and inside a word only when the word is wider than a line. */
export function wrapParagraph(paragraph: string, font: Font, maxWidthPx: number): string[] {
  const lines: string[] = []
  let line = ""
  let lineWidthPx = 0

  function appendSegment(segment: string): void {
    const segmentWidthPx = estimateTextWidthPx(segment, font)
    if (segment !== " " && line !== "" && lineWidthPx + segmentWidthPx > maxWidthPx) {
      lines.push(line.trimEnd())
      line = ""
      lineWidthPx = 0
    }
    line += segment
    lineWidthPx += segmentWidthPx
  }

  for (const word of paragraph.split(" ")) {
    if (estimateTextWidthPx(word, font) <= maxWidthPx) {
      appendSegment(word)
    } else {
      // A browser starts a new line before it breaks a word.
      if (line !== "") lineWidthPx = maxWidthPx
      for (const character of word) appendSegment(character)
    }
    appendSegment(" ")
  }
  return [...lines, line.trimEnd()]
}
