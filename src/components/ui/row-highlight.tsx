import type { ReactElement } from "react"
import { View } from "react-native"

/** Outlines its parent, the row that the user was sent to. */
export function RowHighlight(): ReactElement {
  return (
    <View className="pointer-events-none absolute top-0 right-1 bottom-0 left-1 rounded-xl border-2 border-primary" />
  )
}
