import {
  addHeading,
  addRuleBelow,
  createColumns,
  createStack,
  keepTogether,
  type Block,
} from "@/formats/pdf/blocks"
import type { ColorName } from "@/formats/pdf/styles"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"

const SECTION_SPACE_PX = 18
const CHAPTER_SPACE_PX = 36
const STATUS_WIDTH_PX = 150

export interface Section {
  content: Block
  /** Repeated at the top of each further page that the section reaches. */
  continuationHeading: Block | null
  /** Omitted at the top of a page. */
  spaceAbovePx: number
}

export function createSection(content: Block, continuationHeading: Block | null = null): Section {
  return { content, continuationHeading, spaceAbovePx: SECTION_SPACE_PX }
}

export function addSectionTitle(
  title: string,
  section: Section,
  note: string | null = null,
): Section {
  const heading = createStack([
    createText(title, { font: "subheading" }),
    createText(note, CAPTION_STYLE),
  ])
  return { ...section, content: addHeading(heading, section.content, 8) }
}

/** Puts a title above the first section. A chapter without sections is omitted. */
export function createChapter(title: string, note: string | null, sections: Section[]): Section[] {
  const [firstSection, ...otherSections] = sections
  if (firstSection === undefined) return []
  const heading = createStack([
    createText(title, { font: "heading" }),
    createText(note, { color: "muted" }),
  ])
  const content = addHeading(heading, firstSection.content, 12)
  return [{ ...firstSection, content, spaceAbovePx: CHAPTER_SPACE_PX }, ...otherSections]
}

export interface RecordHeading {
  title: string
  status: string | null
  statusColor: ColorName
  /** Replaces `status` on a further page. */
  continuationLabel: string
}

/** A defect or a diary entry: a ruled heading above `blocks`. */
export function createRecordSection(heading: RecordHeading, blocks: (Block | null)[]): Section {
  const createHeadingRow = (statusBlock: Block): Block => {
    const titleBlock = createText(heading.title, { font: "subheading" })
    const columns = [{ block: titleBlock }, { block: statusBlock, widthPx: STATUS_WIDTH_PX }]
    return addRuleBelow(createColumns(columns, 10), "foreground", 3)
  }
  const status = createText(heading.status, {
    font: "strong",
    color: heading.statusColor,
    align: "right",
  })
  const continuation = createText(heading.continuationLabel, { color: "muted", align: "right" })
  const content = addHeading(createHeadingRow(status), createStack(blocks, 7), 6)
  return createSection(keepTogether(content), createHeadingRow(continuation))
}
