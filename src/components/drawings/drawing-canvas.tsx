import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit"

import { useLayoutSize } from "@/components/attachments/use-layout-size"
import { DrawingImage } from "@/components/drawings/drawing-image"
import {
  DRAWING_MARGIN,
  useDrawingZoom,
  type DrawingZoom,
} from "@/components/drawings/use-drawing-zoom"
import { ZoomControls } from "@/components/drawings/zoom-controls"
import { getDrawingSize, type DrawingWithImage } from "@/domain/drawings/drawing-image"
import {
  convertContainerPoint,
  convertPositionToPoint,
  MAX_DRAWING_SCALE,
} from "@/domain/drawings/drawing-viewport"
import type { PinPosition } from "@/domain/entities/drawing"
import type { Point, Size } from "@/domain/geometry"

const FOCUS_SCALE = 3

/** Delays ResumableZoom's long press, which cannot be disabled and would cancel a slow tap or drag. */
const MAX_PRESS_DURATION_MS = 10_000
const DOUBLE_TAP_TIMEOUT_MS = 250

export interface DrawingCanvasProps {
  drawing: DrawingWithImage
  /** The canvas zooms to this position whenever it changes. */
  focusPosition?: PinPosition
  hint: string
  onPress: (point: Point, zoom: DrawingZoom) => void
  /** Renders the markers, which move and scale with the drawing. */
  children: (zoom: DrawingZoom) => ReactNode
}

/** Fills the available space with a drawing that can be pinched, panned and tapped. */
export function DrawingCanvas(props: DrawingCanvasProps): ReactElement {
  const [containerSize, handleLayout] = useLayoutSize()
  const hasRoom =
    containerSize.width > 2 * DRAWING_MARGIN.horizontal &&
    containerSize.height > 2 * DRAWING_MARGIN.vertical

  return (
    <View
      testID="drawing-canvas"
      className="flex-1 overflow-hidden bg-muted"
      onLayout={handleLayout}
    >
      {hasRoom && <ZoomableDrawing {...props} containerSize={containerSize} />}
    </View>
  )
}

function ZoomableDrawing({
  drawing,
  focusPosition,
  hint,
  containerSize,
  onPress,
  children,
}: DrawingCanvasProps & { containerSize: Size }): ReactElement {
  const { widthPixels, heightPixels } = getDrawingSize(drawing)
  const drawingSize = useMemo(
    () =>
      fitContainer(widthPixels / heightPixels, {
        width: containerSize.width - 2 * DRAWING_MARGIN.horizontal,
        height: containerSize.height - 2 * DRAWING_MARGIN.vertical,
      }),
    [widthPixels, heightPixels, containerSize],
  )
  const { zoom, zoomRef, onUpdate, isMeasured } = useDrawingZoom(containerSize, drawingSize)

  const zoomToFocusPosition = useEffectEvent(() => {
    if (focusPosition) zoom.zoomTo(FOCUS_SCALE, convertPositionToPoint(focusPosition, drawingSize))
  })
  useEffect(() => {
    if (isMeasured) zoomToFocusPosition()
  }, [isMeasured, focusPosition?.xFraction, focusPosition?.yFraction])

  function locateTap(containerPoint: Point): Point {
    return convertContainerPoint(containerPoint, zoom.getExactViewport())
  }

  // ResumableZoom's own tap fails after 250 ms, which a gloved tap often outlasts.
  const tapGestures = Gesture.Exclusive(
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDuration(DOUBLE_TAP_TIMEOUT_MS)
      .maxDelay(DOUBLE_TAP_TIMEOUT_MS)
      .onStart((event) => zoom.zoomIn(locateTap(event))),
    Gesture.Tap()
      .withTestId("drawing-tap")
      .runOnJS(true)
      .maxDuration(MAX_PRESS_DURATION_MS)
      .onStart((event) => onPress(locateTap(event), zoom)),
  )

  return (
    <>
      <GestureDetector gesture={tapGestures}>
        <View collapsable={false} className="flex-1">
          <ResumableZoom
            ref={zoomRef}
            extendGestures
            maxScale={MAX_DRAWING_SCALE}
            // In "bounce" mode, panning stays disabled when a zoom button interrupts the bounce.
            scaleMode="clamp"
            tapsEnabled={false}
            longPressDuration={MAX_PRESS_DURATION_MS}
            onUpdate={onUpdate}
          >
            <View
              testID="drawing-page"
              style={{
                ...drawingSize,
                marginHorizontal: DRAWING_MARGIN.horizontal,
                marginVertical: DRAWING_MARGIN.vertical,
              }}
            >
              <DrawingImage drawing={drawing} />
              {children(zoom)}
            </View>
          </ResumableZoom>
        </View>
      </GestureDetector>
      <ZoomControls zoom={zoom} hint={hint} />
    </>
  )
}
