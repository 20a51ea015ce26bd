import {
  addHeading,
  addRuleBelow,
  createColumns,
  createStack,
  keepTogether,
  type Block,
} from "@/formats/pdf/blocks"
import { createSection, type Section } from "@/formats/pdf/sections"
import { FONTS } from "@/formats/pdf/styles"
import { CAPTION_STYLE, createText, type TextStyle } from "@/formats/pdf/text-blocks"
import { estimateTextWidthPx } from "@/formats/pdf/text-metrics"

const COLUMN_GAP_PX = 12
const ROW_PADDING_PX = 5

/** A taller row does not fit on one page together with the titles and the header above it. */
const MAX_UNBROKEN_ROW_HEIGHT_PX = 780

export type TableCell = Block | string | null

export interface TableColumn {
  header: TableCell
  /** Right-aligned, and as wide as its widest text, so that an amount never wraps. */
  isNumeric?: boolean
  /** Other columns without a width share the remaining width. */
  widthPx?: number
}

export interface TableRow {
  cells: TableCell[]
  /** Printed under the cells, across all columns. */
  note?: TableCell
  isTotal?: boolean
}

/** A text above a muted detail line. */
export function createDetailCell(
  text: string | null,
  detail: string | null,
  style?: TextStyle,
): Block {
  return createStack([createText(text, style), createText(detail, CAPTION_STYLE)])
}

function measureNumericColumnPx(cells: (TableCell | undefined)[]): number {
  const widthsPx = cells.map((cell) =>
    typeof cell === "string" ? estimateTextWidthPx(cell, FONTS.strong) : 0,
  )
  return Math.ceil(Math.max(...widthsPx)) + 1
}

function sizeColumns(columns: TableColumn[], rows: TableRow[]): TableColumn[] {
  return columns.map((column, index) => {
    if (!column.isNumeric) return column
    const cells = [column.header, ...rows.map((row) => row.cells[index])]
    return { ...column, widthPx: measureNumericColumnPx(cells) }
  })
}

function createCellBlock(cell: TableCell, style: TextStyle): Block {
  return typeof cell === "function" ? cell : createText(cell, style)
}

function createCellRow(columns: TableColumn[], cells: TableCell[], style: TextStyle): Block {
  const cellColumns = columns.map(({ isNumeric, widthPx }, index) => {
    const align = isNumeric ? "right" : "left"
    return { widthPx, block: createCellBlock(cells[index] ?? null, { ...style, align }) }
  })
  return createColumns(cellColumns, COLUMN_GAP_PX)
}

/** A table whose header is repeated on every page, and whose rows are not split. */
export function createTable(columns: TableColumn[], rows: TableRow[]): Section {
  const sizedColumns = sizeColumns(columns, rows)
  const headerCells = columns.map((column) => column.header)
  const headerRow = createCellRow(sizedColumns, headerCells, CAPTION_STYLE)
  const header = addRuleBelow(headerRow, "foreground", 3)

  const rowBlocks = rows.map(({ cells, note = null, isTotal }, index) => {
    const cellRow = createCellRow(sizedColumns, cells, { font: isTotal ? "strong" : "body" })
    const content = createStack([cellRow, createCellBlock(note, CAPTION_STYLE)], 2)
    const ruleColor = isTotal || rows[index + 1]?.isTotal ? "foreground" : "separator"
    return keepTogether(
      addRuleBelow(content, ruleColor, ROW_PADDING_PX),
      MAX_UNBROKEN_ROW_HEIGHT_PX,
    )
  })
  const body = createStack(rowBlocks, ROW_PADDING_PX)
  return createSection(keepTogether(addHeading(header, body, ROW_PADDING_PX)), header)
}
