import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import type { VectorGraphic } from "@/domain/vector-graphic"

export interface VectorOverlayProps {
  graphic: VectorGraphic | null
  testID?: string
}

/** Covers its parent, and is cropped like a centred image with `contentFit="cover"`. */
export function VectorOverlay({ graphic, testID }: VectorOverlayProps): ReactElement | null {
  if (graphic === null) return null
  return (
    <View testID={testID} className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${graphic.width} ${graphic.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {graphic.paths.map(({ pathData, color, strokeWidth }, index) => (
          <Path
            key={index}
            d={pathData}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  )
}
