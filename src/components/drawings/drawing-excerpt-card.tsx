import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { DrawingImage } from "@/components/drawings/drawing-image"
import { PIN_HEIGHT, PIN_WIDTH, PinShape, type PinDefect } from "@/components/drawings/pin-shape"
import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { calculateDrawingExcerpt } from "@/domain/drawings/drawing-excerpt"
import { getDrawingSize, type DrawingWithImage } from "@/domain/drawings/drawing-image"
import type { PinPosition } from "@/domain/entities/drawing"

const ASPECT_RATIO = 3 / 2

/** Closer to the excerpt's top edge, the head of an upright pin would be clipped. */
const MIN_UPRIGHT_Y_FRACTION = 0.2

export interface DrawingExcerptCardProps {
  drawing: DrawingWithImage
  position: PinPosition
  defect: PinDefect | null
  /** The accessible name of the excerpt, which is a button. */
  label: string
  /** A control beside the drawing's title. */
  action: ReactNode
  onPress: () => void
}

function formatPercentage(fraction: number): `${number}%` {
  return `${fraction * 100}%`
}

export function DrawingExcerptCard({
  drawing,
  position,
  defect,
  label,
  action,
  onPress,
}: DrawingExcerptCardProps): ReactElement {
  const imageSize = getDrawingSize(drawing)
  const { region, pin } = calculateDrawingExcerpt(imageSize, position, ASPECT_RATIO)
  const imageStyle = {
    left: formatPercentage(-region.leftPixels / region.widthPixels),
    top: formatPercentage(-region.topPixels / region.heightPixels),
    width: formatPercentage(imageSize.widthPixels / region.widthPixels),
    height: formatPercentage(imageSize.heightPixels / region.heightPixels),
  }
  const isFlipped = pin.yFraction < MIN_UPRIGHT_Y_FRACTION
  const pinStyle = {
    left: formatPercentage(pin.xFraction),
    top: formatPercentage(pin.yFraction),
    marginLeft: -PIN_WIDTH / 2,
    marginTop: isFlipped ? 0 : -PIN_HEIGHT,
  }

  return (
    <Card className="max-w-md overflow-hidden p-0">
      <Pressable
        role="button"
        aria-label={label}
        className="overflow-hidden active:opacity-70"
        style={{ aspectRatio: ASPECT_RATIO }}
        onPress={onPress}
      >
        <View className="absolute" style={imageStyle}>
          <DrawingImage drawing={drawing} />
        </View>
        <View className="absolute" style={pinStyle}>
          <PinShape defect={defect} isFlipped={isFlipped} />
        </View>
      </Pressable>
      <View className="flex-row items-center gap-2 border-t border-border pr-1 pl-4">
        <Text variant="label" numberOfLines={1} className="flex-1">
          {drawing.title}
        </Text>
        {action}
      </View>
    </Card>
  )
}
