import { useReminderReconciliation } from "@/hooks/reminders/use-reminder-reconciliation"
import { useReminderNavigation } from "@/navigation/use-reminder-navigation"

/** A component of its own, so that the state of these hooks does not render the navigator again. */
export function ReminderEffects(): null {
  useReminderReconciliation()
  useReminderNavigation()
  return null
}
