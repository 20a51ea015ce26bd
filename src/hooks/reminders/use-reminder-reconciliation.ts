import { useQueryClient } from "@tanstack/react-query"
import { Mutex } from "async-mutex"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { useServiceContext } from "@/hooks/use-service-context"
import { useToday } from "@/hooks/use-today"
import { ignoreFailure } from "@/services/ignore-failure"
import { reconcileReminders } from "@/services/reminders/reconcile-reminders"

/** Reconciles at launch, on return to the foreground, after each write and on a new day or language. */
export function useReminderReconciliation(): void {
  const { t } = useTranslation()
  const context = useServiceContext()
  const queryClient = useQueryClient()
  const today = useToday()
  const [mutex] = useState(() => new Mutex())

  useEffect(() => {
    async function runReconciliation(): Promise<void> {
      // A scheduling error must not fail the write that caused it; the next run tries again.
      await ignoreFailure(mutex.runExclusive(() => reconcileReminders(context, t)))
      await queryClient.invalidateQueries({ queryKey: ["settings"] })
    }

    void runReconciliation()
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
      if (event.type === "updated" && event.action.type === "success") void runReconciliation()
    })
    const unsubscribeFromLifecycle = context.adapters.appLifecycle.subscribeToState((state) => {
      if (state === "active") void runReconciliation()
    })
    return () => {
      unsubscribeFromMutations()
      unsubscribeFromLifecycle()
    }
  }, [context, mutex, queryClient, t, today])
}
