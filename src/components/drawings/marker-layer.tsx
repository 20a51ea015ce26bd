import { memo, useMemo, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated"

import { PIN_HEIGHT, PIN_WIDTH, PinShape } from "@/components/drawings/pin-shape"
import type { DrawingZoom } from "@/components/drawings/use-drawing-zoom"
import { Text } from "@/components/ui/text"
import type { PinListItem } from "@/database/repositories/defect-pin-repository"
import { listVisibleMarkers } from "@/domain/drawings/pin-markers"
import type { Point } from "@/domain/geometry"

/** A box around the origin of its parent. A pin fills its upper half, so the tip is at the centre. */
export const MARKER_BOX_STYLE: ViewStyle = {
  position: "absolute",
  left: -PIN_WIDTH / 2,
  top: -PIN_HEIGHT,
  width: PIN_WIDTH,
  height: 2 * PIN_HEIGHT,
}

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }]

export interface MarkerLayerProps {
  pins: PinListItem[]
  zoom: DrawingZoom
  highlightedDefectId?: string
  /** Called for a screen reader only. The canvas handles touches, so that no marker blocks a pan. */
  onActivatePin?: (pin: PinListItem) => void
}

export function MarkerLayer({
  pins,
  zoom: { viewport, scale, zoomIn },
  highlightedDefectId,
  onActivatePin,
}: MarkerLayerProps): ReactNode {
  const markers = useMemo(
    () => listVisibleMarkers(pins, viewport, highlightedDefectId),
    [pins, viewport, highlightedDefectId],
  )
  return markers.map((marker) =>
    marker.kind === "cluster" ? (
      <ClusterMarkerView
        key={marker.cellKey}
        {...marker.point}
        scale={scale}
        pinCount={marker.pinCount}
        onActivate={() => zoomIn(marker.point)}
      />
    ) : (
      <PinMarkerView
        key={marker.pin.defectId}
        {...marker.point}
        scale={scale}
        pin={marker.pin}
        isHighlighted={marker.pin.defectId === highlightedDefectId}
        onActivate={onActivatePin}
      />
    ),
  )
}

interface MarkerBoxProps extends Point {
  scale: SharedValue<number>
}

/** Cancels the drawing's scale, which keeps its content at a constant size on screen. */
function MarkerBox({
  x,
  y,
  scale,
  children,
}: MarkerBoxProps & { children: ReactNode }): ReactElement {
  // Unlike `left` and `top`, a translation is not rounded to whole pixels before it is magnified.
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x }, { translateY: y }, { scale: 1 / scale.get() }],
  }))
  return <Animated.View style={[MARKER_BOX_STYLE, transformStyle]}>{children}</Animated.View>
}

interface PinMarkerViewProps extends MarkerBoxProps {
  pin: PinListItem
  isHighlighted: boolean
  onActivate?: (pin: PinListItem) => void
}

const PinMarkerView = memo(function PinMarkerView({
  pin,
  isHighlighted,
  onActivate,
  ...boxProps
}: PinMarkerViewProps) {
  const { t } = useTranslation()
  return (
    <MarkerBox {...boxProps}>
      <View
        accessible
        role="button"
        aria-label={t("drawings.pin.label", { number: pin.number })}
        aria-valuetext={`${pin.title}, ${t(`defects.status.${pin.status}`)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onActivate?.(pin)}
      >
        <PinShape defect={pin} isHighlighted={isHighlighted} />
      </View>
    </MarkerBox>
  )
})

interface ClusterMarkerViewProps extends MarkerBoxProps {
  pinCount: number
  onActivate: () => void
}

function ClusterMarkerView({
  pinCount,
  onActivate,
  ...boxProps
}: ClusterMarkerViewProps): ReactElement {
  const { t } = useTranslation()
  return (
    <MarkerBox {...boxProps}>
      <View
        accessible
        role="button"
        aria-label={t("drawings.pinCount", { count: pinCount })}
        className="flex-1 items-center justify-center"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onActivate}
      >
        <View className="h-9 min-w-9 items-center justify-center rounded-full border-2 border-primary-foreground bg-primary px-1">
          <Text
            variant="caption"
            tone="inverted"
            allowFontScaling={false}
            className="font-semibold"
          >
            {pinCount}×
          </Text>
        </View>
      </View>
    </MarkerBox>
  )
}
