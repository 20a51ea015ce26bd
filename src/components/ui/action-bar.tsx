import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

export interface ActionBarProps {
  /** Buttons with the class `grow`, the primary one last. */
  children: ReactNode
}

/** The row of buttons at the bottom of a detail screen. */
export function ActionBar({ children }: ActionBarProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border px-4 py-3">{children}</View>
  )
}
