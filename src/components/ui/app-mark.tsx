import type { ReactElement } from "react"
import Svg, { Path, Rect } from "react-native-svg"

import { useThemeColor } from "@/components/ui/use-theme-color"

/** The path of `assets/icon.svg`: a house as a page, with bricks for its lines of text. */
const GLYPH_PATH = [
  "M47 20.4q3-2.4 6 0l21 16.8q2 1.6 2 4.1V60H63q-5 0-5 5v13H29q-5 0-5-5V41.3q0-2.5 2-4.1Z",
  "M34.5 41h17q1.5 0 1.5 1.5v2.5q0 1.5 -1.5 1.5h-17q-1.5 0 -1.5 -1.5v-2.5q0 -1.5 1.5 -1.5Z",
  "M57.5 41h8q1.5 0 1.5 1.5v2.5q0 1.5 -1.5 1.5h-8q-1.5 0 -1.5 -1.5v-2.5q0 -1.5 1.5 -1.5Z",
  "M34.5 49.5h8q1.5 0 1.5 1.5v2.5q0 1.5 -1.5 1.5h-8q-1.5 0 -1.5 -1.5v-2.5q0 -1.5 1.5 -1.5Z",
  "M48.5 49.5h17q1.5 0 1.5 1.5v2.5q0 1.5 -1.5 1.5h-17q-1.5 0 -1.5 -1.5v-2.5q0 -1.5 1.5 -1.5Z",
  "M34.5 58h17q1.5 0 1.5 1.5v2.5q0 1.5 -1.5 1.5h-17q-1.5 0 -1.5 -1.5v-2.5q0 -1.5 1.5 -1.5Z",
  "M63.5 63.5H75L61.5 77V65.5q0-2 2-2Z",
].join("")

export interface AppMarkProps {
  size?: number
}

/** The app icon in the current theme. */
export function AppMark({ size = 72 }: AppMarkProps): ReactElement {
  const tileColor = useThemeColor("primary")
  const glyphColor = useThemeColor("primary-foreground")
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={tileColor} />
      <Path d={GLYPH_PATH} fillRule="evenodd" fill={glyphColor} />
    </Svg>
  )
}
