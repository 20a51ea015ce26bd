export const finances = {}
