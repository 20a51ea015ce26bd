import { BottomSheetScrollView } from "@gorhom/bottom-sheet"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { twMerge } from "tailwind-merge"

import { SheetFrame } from "@/components/ui/sheet-frame"

export interface SheetProps {
  isOpen: boolean
  onClose: () => void
  title: string
  /** When false there is no close button, and Back, the backdrop and dragging do nothing. */
  isDismissible?: boolean
  children: ReactNode
  className?: string
}

/**
 * A bottom sheet as high as its content, which is mounted only while `isOpen` is true.
 *
 * The content renders through a portal at `UiProvider`, so it does not see a screen's contexts
 * (route, form). Keep the state of a text input in a component inside the sheet: a value passed
 * through the portal arrives one render late, which moves the cursor.
 */
export function Sheet({
  isOpen,
  onClose,
  title,
  isDismissible = true,
  children,
  className,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets()
  if (!isOpen) return null

  return (
    <SheetFrame title={title} onDismiss={isDismissible ? onClose : undefined}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View className={twMerge("gap-4 px-4 pt-1 pb-4", className)}>{children}</View>
      </BottomSheetScrollView>
    </SheetFrame>
  )
}
