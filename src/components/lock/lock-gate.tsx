import { type ReactElement, type ReactNode, useEffect, useState, useSyncExternalStore } from "react"
import { View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { LockView } from "@/components/lock/lock-view"
import { MissingPasscodeNotice } from "@/components/lock/missing-passcode-notice"
import { AppMark } from "@/components/ui/app-mark"
import { useAuthenticationPrompt } from "@/hooks/lock/use-authentication-prompt"
import { LockControllerContext } from "@/hooks/lock/use-lock-controller"
import { useAdapters } from "@/hooks/use-service-context"
import { useSettings } from "@/hooks/use-settings"
import { ignoreFailure } from "@/services/ignore-failure"
import { createLockController } from "@/services/lock/lock-controller"

export interface LockGateProps {
  children: ReactNode
}

/** Mounts `children` after the first unlock. Later locks cover them, so their state survives. */
export function LockGate({ children }: LockGateProps): ReactElement {
  const adapters = useAdapters()
  const { lockEnabled } = useSettings()
  const unlockPrompt = useAuthenticationPrompt("unlock")
  const [controller] = useState(() => createLockController(adapters, lockEnabled))
  const { isLocked, hasBeenUnlocked, isInBackground, lastOutcome } = useSyncExternalStore(
    controller.subscribeToState,
    controller.getState,
  )

  useEffect(
    () => (lockEnabled ? controller.monitorLifecycle(unlockPrompt) : undefined),
    [controller, lockEnabled, unlockPrompt],
  )

  useEffect(() => {
    if (!lockEnabled) return undefined
    void ignoreFailure(adapters.screenPrivacy.setProtectionEnabled(true))
    // Without this cleanup, enabling it for a recreated Android activity would be a no-op.
    return () => void ignoreFailure(adapters.screenPrivacy.setProtectionEnabled(false))
  }, [adapters, lockEnabled])

  return (
    <LockControllerContext value={controller}>
      <View className="flex-1">
        {lastOutcome === "no_passcode" && lockEnabled && <MissingPasscodeNotice />}
        <View
          collapsable={false}
          aria-hidden={isLocked}
          className={isLocked ? "pointer-events-none flex-1 opacity-0" : "flex-1"}
        >
          {/* Below the notice, the screens need no top inset. */}
          <SafeAreaProvider>{hasBeenUnlocked && children}</SafeAreaProvider>
        </View>
        {isLocked && (
          <LockView
            hasFailed={lastOutcome === "failed"}
            onUnlock={() => void controller.authenticateUser(unlockPrompt)}
          />
        )}
        {/* The first frames after a return are drawn before the timeout is evaluated. */}
        {isInBackground && !isLocked && (
          <View
            testID="privacy-cover"
            className="absolute inset-0 items-center justify-center bg-background"
          >
            <AppMark />
          </View>
        )}
      </View>
    </LockControllerContext>
  )
}
