import { MAX_NAME_LENGTH } from "@/domain/limits"
import { truncateText } from "@/domain/truncate-text"

const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i
const WINDOWS_RESERVED_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i

/** At four bytes per code point, this leaves room for affixes within the limit of 255 bytes. */
const MAX_FILE_STEM_CODE_POINTS = 50

/** Returns ".pdf" for "Plan.PDF", and "" when `fileName` has no alphanumeric extension. */
export function getFileExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? ""
}

/** Returns the file name without its extension, cut to a valid title. */
export function buildTitleFromFileName(fileName: string): string | null {
  const stem = fileName.replace(EXTENSION_PATTERN, "").normalize("NFC").trim()
  return truncateText(stem, MAX_NAME_LENGTH) || null
}

/** Converts user text to a file name without extension that every operating system accepts. */
export function sanitizeFileStem(text: string, fallbackStem: string): string {
  const printableText = text
    .normalize("NFC")
    .replace(/[<>:"/\\|?*%#[\]^\p{C}\s]+/gu, " ")
    .replace(/^[. ]+/, "")
  const stem = Array.from(printableText)
    .slice(0, MAX_FILE_STEM_CODE_POINTS)
    .join("")
    .replace(/[. ]+$/, "")
  if (stem === "") return fallbackStem
  return WINDOWS_RESERVED_NAME_PATTERN.test(stem) ? `_${stem}` : stem
}
