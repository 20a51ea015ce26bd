import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

export interface ScreenProps {
  children: ReactNode
}

/** The root of a route. Applies all four safe-area insets and limits the width on tablets. */
export function Screen({ children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingRight: insets.right,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
      }}
    >
      <View className="w-full max-w-3xl flex-1 self-center">{children}</View>
    </View>
  )
}
