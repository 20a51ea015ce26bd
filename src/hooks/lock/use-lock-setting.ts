import { useQuery } from "@tanstack/react-query"
import { useEffect } from "react"

import { updateSettings } from "@/database/repositories/settings-repository"
import { useAuthenticationPrompt } from "@/hooks/lock/use-authentication-prompt"
import { useLockController } from "@/hooks/lock/use-lock-controller"
import { useAdapters } from "@/hooks/use-service-context"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import { useSettings } from "@/hooks/use-settings"

export interface LockSetting {
  /** An enabled lock stays available without biometrics, so that it can be turned off. */
  isAvailable: boolean
  isEnabled: boolean
  isPasscodeMissing: boolean
  /** Changes the setting only after a successful authentication. */
  setEnabled: (isEnabled: boolean) => void
}

export function useLockSetting(): LockSetting {
  const { appLifecycle, authenticator } = useAdapters()
  const { lockEnabled } = useSettings()
  const { authenticateUser } = useLockController()
  const prompt = useAuthenticationPrompt("changeSetting")
  const { data: enrollmentLevel, refetch } = useQuery({
    queryKey: ["enrollmentLevel"],
    queryFn: () => authenticator.getEnrollmentLevel(),
  })

  // Enrollment changes in the system settings, while the app is in the background.
  useEffect(
    () =>
      appLifecycle.subscribeToState((state) => {
        if (state === "active") void refetch()
      }),
    [appLifecycle, refetch],
  )

  const mutation = useServiceMutation(async ({ database }, isEnabled: boolean) => {
    if (!(await authenticateUser(prompt))) return
    await database.runTransaction((transaction) =>
      updateSettings(transaction, { lockEnabled: isEnabled }),
    )
  })

  return {
    isAvailable: lockEnabled || enrollmentLevel === "biometric",
    isEnabled: lockEnabled,
    isPasscodeMissing: enrollmentLevel === "none",
    setEnabled: mutation.mutate,
  }
}
