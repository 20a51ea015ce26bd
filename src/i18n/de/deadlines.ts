import type { deadlines as english } from "@/i18n/en/deadlines"

export const deadlines: typeof english = {}
