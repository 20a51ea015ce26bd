import type { eInvoice as english } from "@/i18n/en/e-invoice"

export const eInvoice: typeof english = {}
