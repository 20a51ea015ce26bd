import { useEffect, useRef, useState, type RefObject } from "react"
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from "react-native"
import { useReducedMotion } from "react-native-reanimated"

export interface SelectionScroll {
  scrollViewProps: {
    ref: RefObject<ScrollView | null>
    onLayout: (event: LayoutChangeEvent) => void
  }
  recordItemLayout: (itemValue: string, event: LayoutChangeEvent) => void
  selectedLayout: LayoutRectangle | undefined
  viewportWidth: number
}

/** Keeps the selected item of a horizontal scroll view centred. */
export function useScrollToSelection(selectedValue: string): SelectionScroll {
  const scrollViewRef = useRef<ScrollView>(null)
  const isMotionReduced = useReducedMotion()
  const [viewportWidth, setViewportWidth] = useState(0)
  const [itemLayouts, setItemLayouts] = useState<Record<string, LayoutRectangle>>({})
  const selectedLayout = itemLayouts[selectedValue]

  function recordItemLayout(
    itemValue: string,
    { nativeEvent: { layout } }: LayoutChangeEvent,
  ): void {
    // A covered screen can report no width, which would move the selection to the start.
    if (layout.width > 0) setItemLayouts((layouts) => ({ ...layouts, [itemValue]: layout }))
  }

  useEffect(() => {
    if (!selectedLayout || viewportWidth === 0) return
    const centredOffset = selectedLayout.x - (viewportWidth - selectedLayout.width) / 2
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centredOffset), animated: !isMotionReduced })
  }, [selectedLayout, viewportWidth, isMotionReduced])

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: (event) => setViewportWidth(event.nativeEvent.layout.width),
    },
    recordItemLayout,
    selectedLayout,
    viewportWidth,
  }
}
