import { MAX_NAME_LENGTH } from "@/domain/limits"
import { truncateText } from "@/domain/truncate-text"

/** Returns "Name (2)", or the next higher number that `existingNames` does not contain. */
export function buildCopyName(name: string, existingNames: string[]): string {
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`
    const stem = truncateText(name, MAX_NAME_LENGTH - suffix.length)
    if (!existingNames.includes(stem + suffix)) return stem + suffix
  }
}
