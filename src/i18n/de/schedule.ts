import type { schedule as english } from "@/i18n/en/schedule"

export const schedule: typeof english = {}
