import { useCallback } from "react"

import { useAuthenticationPrompt } from "@/hooks/lock/use-authentication-prompt"
import { useLockController } from "@/hooks/lock/use-lock-controller"
import { useSettings } from "@/hooks/use-settings"

/**
 * Returns `authorizeExport`, which must resolve to true before any file leaves the app. It prompts
 * only while the lock is enabled, and never rejects.
 */
export function useExportAuthorization(): () => Promise<boolean> {
  const { lockEnabled } = useSettings()
  const { authenticateUser } = useLockController()
  const prompt = useAuthenticationPrompt("export")
  return useCallback(
    async () => !lockEnabled || authenticateUser(prompt),
    [lockEnabled, authenticateUser, prompt],
  )
}
