export const eInvoice = {}
