import { useMemo, useRef, useState, type ReactElement } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import { useLayoutSize } from "@/components/attachments/use-layout-size"
import { VectorOverlay } from "@/components/attachments/vector-overlay"
import { appendStrokePoint, type Point, type VectorGraphic } from "@/domain/vector-graphic"

export interface StrokeSurfaceProps {
  label: string
  /** Builds the preview of the unfinished stroke. */
  buildGraphic: (points: Point[]) => VectorGraphic | null
  /** Receives at least one point. Points are fractions of the surface. */
  onStrokeEnd: (points: Point[]) => void
}

/** Covers its parent and records the strokes of one finger. */
export function StrokeSurface({
  label,
  buildGraphic,
  onStrokeEnd,
}: StrokeSurfaceProps): ReactElement {
  const [size, handleLayout] = useLayoutSize()
  // Several touch events can arrive between two renders, so the handlers cannot read the state.
  const pointsRef = useRef<Point[]>([])
  const [previewPoints, setPreviewPoints] = useState<Point[]>([])

  const panGesture = useMemo(() => {
    function addPoint({ x, y }: Point): void {
      const point = { x: x / size.width, y: y / size.height }
      pointsRef.current = appendStrokePoint(pointsRef.current, point)
      setPreviewPoints(pointsRef.current)
    }

    function endStroke(): void {
      if (pointsRef.current.length > 0) onStrokeEnd(pointsRef.current)
      pointsRef.current = []
      setPreviewPoints([])
    }

    // A `minDistance` of 0 activates the gesture before an enclosing scroll view can scroll.
    // `onFinalize` also follows a tap and a cancellation, so an interrupted stroke is kept.
    return Gesture.Pan()
      .withTestId("stroke")
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(addPoint)
      .onUpdate(addPoint)
      .onFinalize(endStroke)
  }, [size, onStrokeEnd])

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        className="absolute inset-0"
        onLayout={handleLayout}
      >
        {previewPoints.length > 0 && <VectorOverlay graphic={buildGraphic(previewPoints)} />}
      </View>
    </GestureDetector>
  )
}
