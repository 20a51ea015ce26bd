export const ROW_HEIGHT = 48
export const AXIS_HEIGHT = 48
/** Rows have a fixed height, so text in the chart grows less than the list below it. */
export const MAX_FONT_SCALE = 1.3
