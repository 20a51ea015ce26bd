import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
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
  convertPositionToPoint,
  MAX_DRAWING_SCALE,
  type Point,
  type Size,
} from "@/domain/drawings/drawing-viewport"
import type { PinPosition } from "@/domain/entities/drawing"

const FOCUS_SCALE = 3

/** A gloved tap often outlasts ResumableZoom's limit of 250 ms, so a long press counts as a tap. */
const LONG_PRESS_DURATION_MS = 400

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
  const hasRoom = Math.min(containerSize.width, containerSize.height) > 2 * DRAWING_MARGIN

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
        width: containerSize.width - 2 * DRAWING_MARGIN,
        height: containerSize.height - 2 * DRAWING_MARGIN,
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

  /** `x` and `y` are unscaled coordinates of the gesture area, which has the container's size. */
  function handlePress({ x, y }: Point): void {
    const point = {
      x: x - (containerSize.width - drawingSize.width) / 2,
      y: y - (containerSize.height - drawingSize.height) / 2,
    }
    onPress(point, zoom)
  }

  return (
    <>
      <ResumableZoom
        ref={zoomRef}
        extendGestures
        maxScale={MAX_DRAWING_SCALE}
        // In "bounce" mode, taps and pans stay disabled when a zoom button interrupts the bounce.
        scaleMode="clamp"
        longPressDuration={LONG_PRESS_DURATION_MS}
        onUpdate={onUpdate}
        onTap={handlePress}
        onLongPress={handlePress}
      >
        <View testID="drawing-page" style={{ ...drawingSize, margin: DRAWING_MARGIN }}>
          <DrawingImage drawing={drawing} />
          {children(zoom)}
        </View>
      </ResumableZoom>
      <ZoomControls zoom={zoom} hint={hint} />
    </>
  )
}
