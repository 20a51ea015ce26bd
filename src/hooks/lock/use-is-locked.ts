import { useSyncExternalStore } from "react"

import { useLockController } from "@/hooks/lock/use-lock-controller"

export function useIsLocked(): boolean {
  const { subscribeToState, getState } = useLockController()
  return useSyncExternalStore(subscribeToState, () => getState().isLocked)
}
