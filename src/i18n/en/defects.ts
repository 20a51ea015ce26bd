export const defects = {}
