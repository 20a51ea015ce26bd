import { useState } from "react"
import type { LayoutChangeEvent } from "react-native"

export interface LayoutSize {
  width: number
  height: number
}

/** Returns a view's size, which is 0 × 0 until it is measured, and its `onLayout` handler. */
export function useLayoutSize(): [LayoutSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize>({ width: 0, height: 0 })
  return [
    size,
    ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
  ]
}
