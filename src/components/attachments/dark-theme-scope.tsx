import { StatusBar } from "expo-status-bar"
import type { ReactElement, ReactNode } from "react"
import { ScopedTheme } from "uniwind"

import { useIsLocked } from "@/hooks/lock/use-is-locked"
import { useIsVisible } from "@/hooks/use-is-visible"

export interface DarkThemeScopeProps {
  children: ReactNode
}

/** Applies the dark theme to one screen and, while that screen is in front, to the status bar. */
export function DarkThemeScope({ children }: DarkThemeScopeProps): ReactElement {
  const isVisible = useIsVisible()
  const isLocked = useIsLocked()
  return (
    <ScopedTheme theme="dark">
      {isVisible && !isLocked && <StatusBar style="light" />}
      {children}
    </ScopedTheme>
  )
}
