import { useMemo, useState, type ReactElement } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"

import { useLayoutSize } from "@/components/attachments/use-layout-size"
import { VectorOverlay } from "@/components/attachments/vector-overlay"
import { StrokeRecorder } from "@/domain/attachments/stroke-recorder"
import type { Point } from "@/domain/geometry"
import type { VectorGraphic } from "@/domain/vector-graphic"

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
  // Several touch events can arrive between two renders, so `previewPoints` can be incomplete.
  const [recorder] = useState(() => new StrokeRecorder())
  const [previewPoints, setPreviewPoints] = useState<Point[]>([])

  const panGesture = useMemo(() => {
    function addPoint({ x, y }: Point): void {
      setPreviewPoints(recorder.addPoint({ x: x / size.width, y: y / size.height }))
    }

    function endStroke(): void {
      const points = recorder.finishStroke()
      if (points.length > 0) onStrokeEnd(points)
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
  }, [recorder, size, onStrokeEnd])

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
