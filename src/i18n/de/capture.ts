import type { capture as english } from "@/i18n/en/capture"

export const capture: typeof english = {}
