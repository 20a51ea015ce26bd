import { useQueryClient } from "@tanstack/react-query"
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from "react"

import { VisibilityContext, VisibilityRefContext } from "@/hooks/use-is-visible"

export interface VisibilityProviderProps {
  isVisible: boolean
  children: ReactNode
}

/** Pauses the queries of hidden children, and refetches the outdated ones when they are shown. */
export function VisibilityProvider({ isVisible, children }: VisibilityProviderProps): ReactElement {
  const queryClient = useQueryClient()
  const isVisibleRef = useRef(isVisible)

  useLayoutEffect(() => {
    const hasAppeared = isVisible && !isVisibleRef.current
    isVisibleRef.current = isVisible
    if (!hasAppeared) return
    void queryClient.refetchQueries(
      { type: "active", predicate: ({ state }) => state.isInvalidated || state.data === undefined },
      { cancelRefetch: false },
    )
  }, [isVisible, queryClient])

  return (
    <VisibilityContext value={isVisible}>
      <VisibilityRefContext value={isVisibleRef}>{children}</VisibilityRefContext>
    </VisibilityContext>
  )
}
