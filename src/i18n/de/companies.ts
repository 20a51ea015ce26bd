import type { companies as english } from "@/i18n/en/companies"

export const companies: typeof english = {}
