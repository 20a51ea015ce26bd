import type { ProjectRecords } from "@/domain/archive/project-records"
import type { Attachment, AttachmentOwnerType } from "@/domain/entities/attachment"
import { getFileExtension } from "@/domain/file-names"
import { buildSearchTerms } from "@/domain/search-text"
import { ArchiveError } from "@/formats/archive/archive-error"

export const THUMBNAIL_DIRECTORY = "thumbnails/"

/** Keeps the longest path of a backup well under the 260 characters that Windows allows. */
const MAX_SLUG_LENGTH = 50

/** An absolute path, a drive letter or a ".." segment. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i

const OWNER_DIRECTORIES: Record<AttachmentOwnerType, string> = {
  invoice: "invoices/",
  cost: "costs/",
  defect: "defects/",
  diary: "diary/",
  drawing: "plans/",
  project: "documents/",
}

export interface NamedAttachment {
  attachment: Attachment
  /** Relative to the directory of project.json. */
  path: string
}

export function assertSafePath(path: string): void {
  if (UNSAFE_PATH_PATTERN.test(path)) {
    throw new ArchiveError("unsafe_path", `path must stay inside the archive, got "${path}"`)
  }
}

/** Yields ASCII only, because zip tools re-encode other characters when they pack files again. */
function buildSlug(text: string): string {
  // The last search term spells "ü" as "ue".
  const spelling = buildSearchTerms(text).at(-1) ?? ""
  return spelling
    .replace(/[^a-z0-9]+/g, "-")
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, "")
}

function padNumber(value: number): string {
  return String(value).padStart(3, "0")
}

/** Returns a project's directory in a backup, such as "001-haus-lindenweg/". */
export function buildProjectDirectory(projectName: string, projectIndex: number): string {
  return `${buildSlug(`${padNumber(projectIndex + 1)} ${projectName}`)}/`
}

function mapOwnerLabels(records: ProjectRecords): Map<string | null, string> {
  const labels = new Map<string | null, string>()
  for (const row of records.invoices) labels.set(row.id, `${row.invoiceDate} ${row.number}`)
  for (const row of records.costItems) labels.set(row.id, `${row.date} ${row.title}`)
  for (const row of records.defects) labels.set(row.id, `${padNumber(row.number)} ${row.title}`)
  for (const row of records.diaryEntries) labels.set(row.id, row.date)
  for (const row of records.drawings) labels.set(row.id, row.title)
  return labels
}

/** Gives each attachment a unique, readable path, such as "defects/012-cracked-screed-1.jpg". */
export function nameAttachments(records: ProjectRecords): NamedAttachment[] {
  const ownerLabels = mapOwnerLabels(records)
  const slugsByLabel = new Map<string, string>()
  const fileCountsByStem = new Map<string, number>()
  return records.attachments.map((attachment) => {
    const label = ownerLabels.get(attachment.ownerId) ?? attachment.title ?? ""
    const slug = slugsByLabel.get(label) ?? buildSlug(label)
    slugsByLabel.set(label, slug)
    const stem = OWNER_DIRECTORIES[attachment.ownerType] + (slug || attachment.kind)
    const fileNumber = (fileCountsByStem.get(stem) ?? 0) + 1
    fileCountsByStem.set(stem, fileNumber)
    return { attachment, path: `${stem}-${fileNumber}${getFileExtension(attachment.fileUri)}` }
  })
}
