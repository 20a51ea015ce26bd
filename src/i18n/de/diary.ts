import type { diary as english } from "@/i18n/en/diary"

export const diary: typeof english = {}
