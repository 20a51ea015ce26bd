import type Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { View } from "react-native"

import type { Tone } from "@/components/ui/text"
import { type ColorToken, useThemeColor } from "@/components/ui/use-theme-color"

/** The default export of any `lucide-react-native/icons/<name>` module. */
export type IconComponent = typeof Plus

const TOKEN_BY_TONE: Record<Tone, ColorToken> = {
  default: "foreground",
  muted: "muted-foreground",
  inverted: "primary-foreground",
  success: "success",
  warning: "warning",
  info: "info",
  destructive: "destructive",
}

export interface IconProps {
  icon: IconComponent
  size?: number
  tone?: Tone
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, tone = "default" }: IconProps): ReactElement {
  const color = useThemeColor(TOKEN_BY_TONE[tone])
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} />
    </View>
  )
}
