import type { search as english } from "@/i18n/en/search"

export const search: typeof english = {}
