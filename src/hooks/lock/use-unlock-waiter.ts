import { useLockController } from "@/hooks/lock/use-lock-controller"
import { useAdapters } from "@/hooks/use-service-context"

/**
 * Returns `waitUntilUnlocked`, which resolves once the app is in the foreground and not locked. A
 * share sheet that opens earlier would cover the lock screen.
 */
export function useUnlockWaiter(): () => Promise<void> {
  const { appLifecycle } = useAdapters()
  const lockController = useLockController()

  return () =>
    new Promise((resolve) => {
      const unsubscribeFromLock = lockController.subscribeToState(resolveIfUnlocked)
      const unsubscribeFromLifecycle = appLifecycle.subscribeToState(resolveIfUnlocked)

      function resolveIfUnlocked(): void {
        // The controller leaves the background only after it has decided whether to lock.
        const { isLocked, isInBackground } = lockController.getState()
        if (isLocked || isInBackground || appLifecycle.getState() === "background") return
        unsubscribeFromLock()
        unsubscribeFromLifecycle()
        resolve()
      }

      resolveIfUnlocked()
    })
}
