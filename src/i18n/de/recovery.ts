import type { recovery as english } from "@/i18n/en/recovery"

export const recovery: typeof english = {}
