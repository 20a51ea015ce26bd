import type { Attachment } from "@/domain/entities/attachment"
import { getFileExtension } from "@/domain/file-names"

/** Returns "PDF" for a `.pdf` file, and null for a file without an extension. */
export function formatFileType({ fileUri }: Pick<Attachment, "fileUri">): string | null {
  return getFileExtension(fileUri).slice(1).toUpperCase() || null
}
