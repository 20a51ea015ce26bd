import { useIsFocused } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"

import { ScreenErrorBoundary } from "@/components/recovery/screen-error-boundary"
import { VisibilityContext } from "@/hooks/use-is-visible"

interface RouteContainerProps {
  children: ReactNode
}

function RouteContainer({ children }: RouteContainerProps): ReactElement {
  return (
    <VisibilityContext value={useIsFocused()}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </VisibilityContext>
  )
}

/** A navigator's `screenLayout`, which React Navigation calls as a plain function. */
export function renderRouteContainer({ children }: RouteContainerProps): ReactElement {
  return <RouteContainer>{children}</RouteContainer>
}
