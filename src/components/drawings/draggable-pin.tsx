import { useEffect, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { MARKER_BOX_STYLE } from "@/components/drawings/marker-layer"
import { PinShape, type PinDefect } from "@/components/drawings/pin-shape"
import type { DrawingZoom } from "@/components/drawings/use-drawing-zoom"
import type { PinPosition } from "@/domain/entities/drawing"

/** Below the default of 10, so that this gesture activates before the canvas starts to pan. */
const MIN_DRAG_DISTANCE = 3

export interface DraggablePinProps {
  position: PinPosition
  defect: PinDefect | null
  zoom: DrawingZoom
  onDrop: (position: PinPosition) => void
}

export function DraggablePin({
  position: { xFraction, yFraction },
  defect,
  zoom: { viewport, scale },
  onDrop,
}: DraggablePinProps): ReactElement {
  const { t } = useTranslation()
  const { width, height } = viewport.drawingSize
  const position = useSharedValue({ xFraction, yFraction })
  const dragStart = useSharedValue({ xFraction, yFraction, absoluteX: 0, absoluteY: 0 })

  useEffect(() => position.set({ xFraction, yFraction }), [position, xFraction, yFraction])

  // Window coordinates are the only ones that every platform reports independently of the scale.
  const dragGesture = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      dragStart.set({ ...position.get(), absoluteX, absoluteY })
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const start = dragStart.get()
      const xOffset = (absoluteX - start.absoluteX) / (width * scale.get())
      const yOffset = (absoluteY - start.absoluteY) / (height * scale.get())
      position.set({
        xFraction: clamp(start.xFraction + xOffset, 0, 1),
        yFraction: clamp(start.yFraction + yOffset, 0, 1),
      })
    })
    .onEnd(() => scheduleOnRN(onDrop, position.get()))

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().xFraction * width },
      { translateY: position.get().yFraction * height },
      { scale: 1 / scale.get() },
    ],
  }))

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[MARKER_BOX_STYLE, transformStyle]}>
        <View accessible role="img" aria-label={t("drawings.pin.title")}>
          <PinShape defect={defect} isHighlighted />
        </View>
      </Animated.View>
    </GestureDetector>
  )
}
