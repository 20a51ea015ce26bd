import { useIsFocused } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"

import { VisibilityProvider } from "@/components/providers/visibility-provider"
import { ScreenErrorBoundary } from "@/components/recovery/screen-error-boundary"

interface RouteContainerProps {
  children: ReactNode
}

function RouteContainer({ children }: RouteContainerProps): ReactElement {
  return (
    <VisibilityProvider isVisible={useIsFocused()}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </VisibilityProvider>
  )
}

/** A navigator's `screenLayout`, which React Navigation calls as a plain function. */
export function renderRouteContainer({ children }: RouteContainerProps): ReactElement {
  return <RouteContainer>{children}</RouteContainer>
}
