import type { attachments as english } from "@/i18n/en/attachments"

export const attachments: typeof english = {}
