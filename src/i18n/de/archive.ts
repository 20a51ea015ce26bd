import type { archive as english } from "@/i18n/en/archive"

export const archive: typeof english = {}
