import type { finances as english } from "@/i18n/en/finances"

export const finances: typeof english = {}
