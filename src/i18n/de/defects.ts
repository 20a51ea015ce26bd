import type { defects as english } from "@/i18n/en/defects"

export const defects: typeof english = {}
