import { CommonActions, useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"

import { findDeadlineProjectId } from "@/database/repositories/deadline-repository"
import type { DeadlineReference } from "@/domain/deadlines/deadline"
import { parseReminderId } from "@/domain/deadlines/reminder"
import { useIsLocked } from "@/hooks/lock/use-is-locked"
import { useServiceContext } from "@/hooks/use-service-context"
import { buildReminderState } from "@/navigation/stack-states"
import { ignoreFailure } from "@/services/ignore-failure"

/**
 * Opens the record of a tapped reminder as soon as the app is unlocked. It replaces the stack,
 * because a form left open under the record would later overwrite changes to it.
 */
export function useReminderNavigation(): void {
  const { database, adapters } = useServiceContext()
  const navigation = useNavigation()
  const isLocked = useIsLocked()
  const [tappedDeadline, setTappedDeadline] = useState<DeadlineReference | null>(null)

  const openTappedDeadline = useEffectEvent(async (deadline: DeadlineReference) => {
    const projectId = await database.runRead((executor) =>
      findDeadlineProjectId(executor, deadline),
    )
    if (projectId === null) navigation.navigate("Home", { screen: "Deadlines" }, { pop: true })
    else navigation.dispatch(CommonActions.reset(buildReminderState(projectId, deadline)))
  })

  useEffect(
    () =>
      adapters.notificationScheduler.subscribeToResponses((reminderId) =>
        setTappedDeadline(parseReminderId(reminderId)),
      ),
    [adapters],
  )

  useEffect(() => {
    if (tappedDeadline === null || isLocked) return
    void ignoreFailure(openTappedDeadline(tappedDeadline)).then(() => setTappedDeadline(null))
  }, [tappedDeadline, isLocked])
}
