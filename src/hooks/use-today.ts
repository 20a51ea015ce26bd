import { createContext } from "react"

import { useRequiredContext } from "@/hooks/use-required-context"

export const TodayContext = createContext<string | null>(null)

/** Returns the device's local day. It changes at midnight and on return to the foreground. */
export function useToday(): string {
  return useRequiredContext(TodayContext, "TodayContext")
}
