import { addHeading, createGrid, type Block, type Fragment } from "@/formats/pdf/blocks"
import { html } from "@/formats/pdf/html"
import { FONTS, type ColorName, type FontName } from "@/formats/pdf/styles"
import { wrapParagraph } from "@/formats/pdf/text-metrics"

/** A longer paragraph becomes one fragment per line, so that it can span pages. */
const MAX_UNBROKEN_LINE_COUNT = 10
const FACT_GAP_PX = 10

export interface TextStyle {
  font?: FontName
  color?: ColorName
  align?: "left" | "right"
}

export const CAPTION_STYLE: TextStyle = { font: "caption", color: "muted" }

function splitParagraphs(text: string): string[] {
  const normalizedText = text
    .replace(/[^\S\n]+/g, (spaces) => (/^[\u00a0\u202f]$/.test(spaces) ? spaces : " "))
    .replace(/\n\s*\n/g, "\n\n")
    .trim()
  return normalizedText === "" ? [] : normalizedText.split(/ ?\n ?/)
}

/** Yields no fragment for a null or blank text. */
export function createText(text: string | null, style: TextStyle = {}): Block {
  const { font = "body", color = "foreground", align = "left" } = style
  const createFragment = (content: string, lineCount: number): Fragment => ({
    markup: html`<p class="${font} ${color} ${align}">${content}</p>`,
    heightPx: lineCount * FONTS[font].lineHeightPx,
  })
  return (widthPx) =>
    splitParagraphs(text ?? "").flatMap((paragraph) => {
      const lines = wrapParagraph(paragraph, FONTS[font], widthPx)
      return lines.length <= MAX_UNBROKEN_LINE_COUNT
        ? createFragment(paragraph, lines.length)
        : lines.map((line) => createFragment(line, 1))
    })
}

export interface Fact {
  label: string
  value: string | null
  style?: TextStyle
}

/** A value under its label. Returns null when there is no value. */
export function createFact({ label, value, style }: Fact): Block | null {
  return value ? addHeading(createText(label, CAPTION_STYLE), createText(value, style)) : null
}

export function createFactGrid(facts: Fact[], columnCount: number): Block {
  const blocks = facts.map(createFact).filter((block) => block !== null)
  return createGrid(blocks, columnCount, FACT_GAP_PX)
}
