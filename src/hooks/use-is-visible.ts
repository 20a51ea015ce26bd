import { createContext, use } from "react"

export const VisibilityContext = createContext(true)

/** Holds the value of `VisibilityContext`, without rendering its consumers when that changes. */
export const VisibilityRefContext = createContext({ current: true })

/** False inside a screen that another one covers, and inside a project tab that is not selected. */
export function useIsVisible(): boolean {
  return use(VisibilityContext)
}
