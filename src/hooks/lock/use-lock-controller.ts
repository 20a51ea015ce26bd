import { createContext } from "react"

import { useRequiredContext } from "@/hooks/use-required-context"
import type { LockController } from "@/services/lock/lock-controller"

export const LockControllerContext = createContext<LockController | null>(null)

export function useLockController(): LockController {
  return useRequiredContext(LockControllerContext, "LockControllerContext")
}
