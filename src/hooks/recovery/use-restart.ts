import { createContext } from "react"

import { useRequiredContext } from "@/hooks/use-required-context"

export const RestartContext = createContext<(() => void) | null>(null)

/** Returns the function that unmounts the app and runs its startup again. */
export function useRestart(): () => void {
  return useRequiredContext(RestartContext, "RestartContext")
}
