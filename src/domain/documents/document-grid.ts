import { getAttachmentDate, type AttachmentTimes } from "@/domain/documents/attachment-details"

/** One horizontal line of the grid: at most `columnCount` items of the same day. */
export interface GridLine<Item> {
  /** The index of the line's first item in the whole list. */
  startIndex: number
  date: string
  isFirstOfDay: boolean
  items: Item[]
}

/**
 * The lines that start within `columnCount` consecutive items. A block is one list row, so the row
 * count and each row's offset follow from item indexes alone, without reading every item's day.
 */
export type GridBlock<Item> = GridLine<Item>[]

/** Where an item is in the whole list, and among the items of its day. */
export interface ItemPosition {
  index: number
  indexInDay: number
}

/** Leaves out leading items whose line starts before `firstPosition`. */
export function buildGridLines<Item extends AttachmentTimes>(
  items: Item[],
  firstPosition: ItemPosition,
  columnCount: number,
): GridLine<Item>[] {
  const lines: GridLine<Item>[] = []
  let previousDate: string | null = null
  let { index, indexInDay } = firstPosition

  for (const item of items) {
    const date = getAttachmentDate(item)
    if (previousDate !== null && date !== previousDate) indexInDay = 0
    if (indexInDay % columnCount === 0) {
      lines.push({ startIndex: index, date, isFirstOfDay: indexInDay === 0, items: [] })
    }
    lines.at(-1)?.items.push(item)
    previousDate = date
    index += 1
    indexInDay += 1
  }
  return lines
}

/** Returns the number of empty positions before the first item that makes a line start a block. */
export function calculateBlockPadding(lineStartIndex: number, columnCount: number): number {
  return (columnCount - (lineStartIndex % columnCount)) % columnCount
}
