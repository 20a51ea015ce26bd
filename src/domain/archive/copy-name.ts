import { MAX_NAME_LENGTH } from "@/domain/limits"

/** Returns "Name (2)", or the next higher number that `existingNames` does not contain. */
export function buildCopyName(name: string, existingNames: string[]): string {
  for (let copyNumber = 2; ; copyNumber += 1) {
    const suffix = ` (${copyNumber})`
    // The cut can split a surrogate pair.
    const stem = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/\p{Cs}$/u, "")
    if (!existingNames.includes(stem + suffix)) return stem + suffix
  }
}
