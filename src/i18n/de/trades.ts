import type { trades as english } from "@/i18n/en/trades"

export const trades: typeof english = {}
