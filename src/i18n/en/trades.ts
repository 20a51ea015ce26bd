export const trades = {}
