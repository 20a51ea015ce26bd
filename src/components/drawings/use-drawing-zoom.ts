import { useMemo, useRef, useState, type RefObject } from "react"
import { useAnimatedReaction, type SharedValue } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import {
  useTransformationState,
  type CommonZoomState,
  type ResumableZoomRefType,
} from "react-native-zoom-toolkit"

import type { DrawingViewport } from "@/domain/drawings/drawing-viewport"
import type { Point, Size } from "@/domain/geometry"

const ZOOM_FACTOR = 2

/** The distance on screen that the drawing moves between two updates of the viewport. */
const VIEWPORT_STEP_LENGTH = 120

/** Keeps the fitted drawing clear of the controls above and below it, and zooms with the drawing. */
export const DRAWING_MARGIN = { horizontal: 16, vertical: 72 }

export interface DrawingZoom {
  /** Changes in steps, with a scale that is a power of two, so a gesture causes few renders. */
  viewport: DrawingViewport
  /** The exact scale, which changes on the UI thread. */
  scale: SharedValue<number>
  getExactViewport: () => DrawingViewport
  /** Without `center`, the centre of the screen stays in place. */
  zoomTo: (scale: number, center?: Point) => void
  zoomIn: (center?: Point) => void
  zoomOut: () => void
}

export interface DrawingZoomBinding {
  zoom: DrawingZoom
  zoomRef: RefObject<ResumableZoomRefType | null>
  onUpdate: (state: CommonZoomState<number>) => void
  /** `zoomTo` miscalculates until ResumableZoom has measured itself and its child. */
  isMeasured: boolean
}

export function useDrawingZoom(containerSize: Size, drawingSize: Size): DrawingZoomBinding {
  const zoomRef = useRef<ResumableZoomRefType>(null)
  const { state, onUpdate } = useTransformationState("common")
  const { scale, translateX, translateY } = state
  const measuredChildWidth = state.childSize.width
  const measuredContainerWidth = state.containerSize.width
  const [step, setStep] = useState({ scale: 1, offsetX: 0, offsetY: 0 })
  const [isMeasured, setIsMeasured] = useState(false)

  useAnimatedReaction(
    // ResumableZoom reports a width of 1 before layout.
    () => measuredChildWidth.get() > 1 && measuredContainerWidth.get() > 1,
    (hasSizes) => scheduleOnRN(setIsMeasured, hasSizes),
  )

  useAnimatedReaction(
    () => {
      const stepScale = 2 ** Math.floor(Math.log2(scale.get()))
      const stepLength = VIEWPORT_STEP_LENGTH / stepScale
      return {
        scale: stepScale,
        offsetX: Math.round(-translateX.get() / scale.get() / stepLength) * stepLength,
        offsetY: Math.round(-translateY.get() / scale.get() / stepLength) * stepLength,
      }
    },
    (next, previous) => {
      const isUnchanged =
        next.scale === previous?.scale &&
        next.offsetX === previous.offsetX &&
        next.offsetY === previous.offsetY
      if (!isUnchanged) scheduleOnRN(setStep, next)
    },
  )

  const viewport = useMemo(() => {
    const center = {
      x: drawingSize.width / 2 + step.offsetX,
      y: drawingSize.height / 2 + step.offsetY,
    }
    return { containerSize, drawingSize, scale: step.scale, center }
  }, [containerSize, drawingSize, step])

  function getExactViewport(): DrawingViewport {
    const center = {
      x: drawingSize.width / 2 - translateX.get() / scale.get(),
      y: drawingSize.height / 2 - translateY.get() / scale.get(),
    }
    return { containerSize, drawingSize, scale: scale.get(), center }
  }

  function zoomTo(toScale: number, center?: Point): void {
    const childPoint = center && {
      x: center.x + DRAWING_MARGIN.horizontal,
      y: center.y + DRAWING_MARGIN.vertical,
    }
    zoomRef.current?.zoom(toScale, childPoint)
  }

  const zoom: DrawingZoom = {
    viewport,
    scale,
    getExactViewport,
    zoomTo,
    zoomIn: (center) => zoomTo(scale.get() * ZOOM_FACTOR, center),
    zoomOut: () => zoomTo(scale.get() / ZOOM_FACTOR),
  }
  return { zoom, zoomRef, onUpdate, isMeasured }
}
