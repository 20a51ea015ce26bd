import { getAttachmentDate, type AttachmentTimes } from "@/domain/documents/attachment-details"

/** One horizontal line of the grid: at most `columnCount` items of the same day. */
export interface GridLine<Item> {
  date: string
  isFirstOfDay: boolean
  items: Item[]
}

/**
 * The lines that start within `columnCount` consecutive items. A block is one list row, so the row
 * count and each row's offset follow from item indexes alone, without reading every item's day.
 */
export type GridBlock<Item> = GridLine<Item>[]

/**
 * `items` starts at a block boundary, and `firstIndexInDay` is the index of its first item within
 * that item's day. Leading items that complete a line of the previous block are left out.
 */
export function buildGridBlocks<Item extends AttachmentTimes>(
  items: Item[],
  firstIndexInDay: number,
  columnCount: number,
): GridBlock<Item>[] {
  const blocks: GridBlock<Item>[] = []
  let line: GridLine<Item> | null = null
  let previousDate: string | null = null
  let indexInDay = firstIndexInDay

  for (const [index, item] of items.entries()) {
    const date = getAttachmentDate(item)
    if (previousDate !== null && date !== previousDate) indexInDay = 0
    if (index % columnCount === 0) blocks.push([])
    if (indexInDay % columnCount === 0) {
      line = { date, isFirstOfDay: indexInDay === 0, items: [] }
      blocks.at(-1)?.push(line)
    }
    line?.items.push(item)
    previousDate = date
    indexInDay += 1
  }
  return blocks
}

/** Returns the index of the block in which the item's line starts. */
export function calculateBlockIndex(
  itemIndex: number,
  indexInDay: number,
  columnCount: number,
): number {
  return Math.floor((itemIndex - (indexInDay % columnCount)) / columnCount)
}
