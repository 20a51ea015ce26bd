/** A4 without its margins is 681 by 1010 CSS pixels. */
export const PAGE_WIDTH_PX = 680
export const PAGE_HEIGHT_PX = 1000

/** The light theme's colours, which a printed page cannot read from the app's stylesheet. */
export const COLORS = {
  foreground: "#0a0a0a",
  muted: "#525252",
  border: "#8a8a8a",
  separator: "#d9d9d9",
  paper: "#ffffff",
  success: "#166534",
  warning: "#92400e",
  info: "#1e40af",
  destructive: "#991b1b",
}
export type ColorName = keyof typeof COLORS

export interface Font {
  sizePx: number
  lineHeightPx: number
  isBold: boolean
}

export const FONTS = {
  title: { sizePx: 28, lineHeightPx: 34, isBold: true },
  heading: { sizePx: 18, lineHeightPx: 24, isBold: true },
  subheading: { sizePx: 14, lineHeightPx: 19, isBold: true },
  strong: { sizePx: 12, lineHeightPx: 17, isBold: true },
  body: { sizePx: 12, lineHeightPx: 17, isBold: false },
  caption: { sizePx: 10, lineHeightPx: 14, isBold: false },
} satisfies Record<string, Font>
export type FontName = keyof typeof FONTS
