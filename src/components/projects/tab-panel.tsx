import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { VisibilityProvider } from "@/components/providers/visibility-provider"
import { ScreenErrorBoundary } from "@/components/recovery/screen-error-boundary"
import { useIsVisible } from "@/hooks/use-is-visible"

export interface TabPanelProps {
  isSelected: boolean
  children: ReactNode
}

/** Hides by opacity, because `display: none` unmounts the native views and resets their scrolling. */
export function TabPanel({ isSelected, children }: TabPanelProps): ReactElement {
  const isScreenVisible = useIsVisible()
  return (
    <View
      collapsable={false}
      aria-hidden={!isSelected}
      className={
        isSelected ? "absolute inset-0 z-10" : "pointer-events-none absolute inset-0 opacity-0"
      }
    >
      <VisibilityProvider isVisible={isScreenVisible && isSelected}>
        <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      </VisibilityProvider>
    </View>
  )
}
