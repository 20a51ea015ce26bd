import { useEffect, useEffectEvent } from "react"
import type { FieldValues, UseFormSubscribe } from "react-hook-form"

import { useAdapters } from "@/hooks/use-service-context"
import { ignoreFailure } from "@/services/ignore-failure"

const AUTOSAVE_INTERVAL_MS = 300

/**
 * Calls `persistDraft` at most once per interval while the form's values change, and at once when a
 * change is pending and the app leaves the foreground or the form unmounts.
 */
export function useDraftAutosave<Values extends FieldValues>(
  subscribeToForm: UseFormSubscribe<Values>,
  persistDraft: () => Promise<void>,
): void {
  const { appLifecycle } = useAdapters()
  // After a failure the values are still in the form, and Save reports its own error.
  const persistLatestDraft = useEffectEvent(() => void ignoreFailure(persistDraft()))

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | null = null

    function flushPendingChange(): void {
      if (timer === null) return
      clearTimeout(timer)
      timer = null
      persistLatestDraft()
    }

    const unsubscribeFromForm = subscribeToForm({
      formState: { values: true },
      callback: () => {
        timer ??= setTimeout(flushPendingChange, AUTOSAVE_INTERVAL_MS)
      },
    })
    const unsubscribeFromLifecycle = appLifecycle.subscribeToState(flushPendingChange)
    return () => {
      unsubscribeFromForm()
      unsubscribeFromLifecycle()
      flushPendingChange()
    }
  }, [subscribeToForm, appLifecycle])
}
