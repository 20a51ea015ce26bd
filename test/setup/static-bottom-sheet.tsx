import type { ComponentType, ReactElement, ReactNode } from "react"
import { View } from "react-native"

interface StaticBottomSheetProps {
  handleComponent: ComponentType
  children: ReactNode
}

/** The library's own mock omits the handle, which holds the sheet's title and close button. */
export function StaticBottomSheet({
  handleComponent: Handle,
  children,
}: StaticBottomSheetProps): ReactElement {
  return (
    <View testID="bottom-sheet">
      <Handle />
      {children}
    </View>
  )
}
