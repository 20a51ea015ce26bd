import { html, type Html } from "@/formats/pdf/html"
import { COLORS, type ColorName } from "@/formats/pdf/styles"

/** Moving taller content to the next page would leave most of a page empty. */
const MAX_UNBROKEN_HEIGHT_PX = 560

/** Columns that are taller than this continue in a further fragment. */
const MAX_COLUMN_CHUNK_HEIGHT_PX = 280

/** Markup that is never split across pages, with an upper bound for its height. */
export interface Fragment {
  markup: Html
  heightPx: number
}

/** Lays content out at a given width. A page may end between any two of the fragments. */
export type Block = (widthPx: number) => Fragment[]

export const EMPTY_BLOCK: Block = () => []

export function sumHeightsPx(fragments: Fragment[]): number {
  return fragments.reduce((totalPx, fragment) => totalPx + fragment.heightPx, 0)
}

function joinFragments(fragments: Fragment[]): Fragment {
  return {
    markup: html`<div>${fragments.map((fragment) => fragment.markup)}</div>`,
    heightPx: sumHeightsPx(fragments),
  }
}

/** Joins neighbours into as few fragments as `MAX_COLUMN_CHUNK_HEIGHT_PX` allows. */
function chunkFragments(fragments: Fragment[]): Fragment[] {
  const chunks: Fragment[][] = []
  for (const fragment of fragments) {
    const chunk = chunks.at(-1)
    if (chunk && sumHeightsPx(chunk) + fragment.heightPx <= MAX_COLUMN_CHUNK_HEIGHT_PX) {
      chunk.push(fragment)
    } else {
      chunks.push([fragment])
    }
  }
  return chunks.map(joinFragments)
}

function wrapFragment({ markup, heightPx }: Fragment, style: string, addedPx: number): Fragment {
  return { markup: html`<div style="${style}">${markup}</div>`, heightPx: heightPx + addedPx }
}

export function addSpaceAbove(fragments: Fragment[], spacePx: number): Fragment[] {
  const [firstFragment, ...otherFragments] = fragments
  if (firstFragment === undefined || spacePx === 0) return fragments
  return [wrapFragment(firstFragment, `padding-top:${spacePx}px`, spacePx), ...otherFragments]
}

/** Places blocks below each other. A null or empty block takes no gap. */
export function createStack(blocks: (Block | null)[], gapPx = 0): Block {
  return (widthPx) =>
    blocks
      .map((block) => block?.(widthPx) ?? [])
      .filter((fragments) => fragments.length > 0)
      .flatMap((fragments, index) => addSpaceAbove(fragments, index === 0 ? 0 : gapPx))
}

export interface Column {
  block: Block
  /** Columns without a width share the remaining width equally. */
  widthPx?: number
}

export function createColumns(columns: Column[], gapPx: number): Block {
  return (totalWidthPx) => {
    const fixedWidthPx = columns.reduce((totalPx, column) => totalPx + (column.widthPx ?? 0), 0)
    const flexibleCount = columns.filter((column) => column.widthPx === undefined).length
    const remainingWidthPx = totalWidthPx - fixedWidthPx - gapPx * (columns.length - 1)
    const cells = columns.map(
      ({ block, widthPx = Math.floor(remainingWidthPx / flexibleCount) }) => ({
        widthPx,
        chunks: chunkFragments(block(widthPx)),
      }),
    )

    const rowCount = Math.max(...cells.map(({ chunks }) => chunks.length))
    return Array.from({ length: rowCount }, (_, rowIndex) => {
      const cellMarkup = cells.map(
        ({ widthPx, chunks }) =>
          html`<div style="width:${widthPx}px">${chunks[rowIndex]?.markup ?? null}</div>`,
      )
      return {
        markup: html`<div class="columns">${cellMarkup}</div>`,
        heightPx: Math.max(...cells.map(({ chunks }) => chunks[rowIndex]?.heightPx ?? 0)),
      }
    })
  }
}

/** Places blocks in rows of `columnCount` equal columns. */
export function createGrid(blocks: Block[], columnCount: number, gapPx: number): Block {
  const rows: Block[] = []
  for (let startIndex = 0; startIndex < blocks.length; startIndex += columnCount) {
    const columns = Array.from({ length: columnCount }, (_, columnIndex) => ({
      block: blocks[startIndex + columnIndex] ?? EMPTY_BLOCK,
    }))
    rows.push(createColumns(columns, gapPx))
  }
  return createStack(rows, gapPx)
}

export function addRuleBelow(block: Block, color: ColorName, spacePx: number): Block {
  const style = `padding-bottom:${spacePx}px;border-bottom:1px solid ${COLORS[color]}`
  return (widthPx) =>
    block(widthPx).map((fragment, index, { length }) =>
      index === length - 1 ? wrapFragment(fragment, style, spacePx + 1) : fragment,
    )
}

/** Forbids page breaks inside `block`, unless it is taller than `maxHeightPx`. */
export function keepTogether(block: Block, maxHeightPx = MAX_UNBROKEN_HEIGHT_PX): Block {
  return (widthPx) => {
    const fragments = block(widthPx)
    const isJoinable = fragments.length > 1 && sumHeightsPx(fragments) <= maxHeightPx
    return isJoinable ? [joinFragments(fragments)] : fragments
  }
}

/** Places `heading` above `body`, and forbids a page break between them. */
export function addHeading(heading: Block, body: Block, gapPx = 0): Block {
  return (widthPx) => {
    const bodyFragments = addSpaceAbove(body(widthPx), gapPx)
    return [
      joinFragments([...heading(widthPx), ...bodyFragments.slice(0, 1)]),
      ...bodyFragments.slice(1),
    ]
  }
}

/** An SVG of the block's width, with one user unit per pixel. */
export function createSvg(heightPx: number, renderShapes: (widthPx: number) => Html): Block {
  return (widthPx) => [
    {
      markup: html`<svg width="${widthPx}" height="${heightPx}">${renderShapes(widthPx)}</svg>`,
      heightPx,
    },
  ]
}
