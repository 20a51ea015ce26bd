import type { ReactElement } from "react"
import Svg, { Path, Rect } from "react-native-svg"

import { useThemeColor } from "@/components/ui/use-theme-color"

export interface AppMarkProps {
  size?: number
}

/** The app icon in the current theme. The paths match `assets/icon.svg`. */
export function AppMark({ size = 72 }: AppMarkProps): ReactElement {
  const tileColor = useThemeColor("primary")
  const glyphColor = useThemeColor("primary-foreground")
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={tileColor} />
      <Path d="M50 22 75 42V77H25V42Z" fill={glyphColor} />
    </Svg>
  )
}
