import type { drawings as english } from "@/i18n/en/drawings"

export const drawings: typeof english = {}
