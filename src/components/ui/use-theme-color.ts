import { useCSSVariable } from "uniwind"

export type StatusTone = "success" | "warning" | "info" | "destructive"

export type ColorToken =
  | "background"
  | "card"
  | "foreground"
  | "primary"
  | "primary-foreground"
  | "muted"
  | "muted-foreground"
  | "border"
  | "input"
  | StatusTone
  | `${StatusTone}-fill`

/** Returns a token's colour in the current theme, for props that take no class name. */
export function useThemeColor(token: ColorToken): string {
  return String(useCSSVariable(`--color-${token}`))
}
