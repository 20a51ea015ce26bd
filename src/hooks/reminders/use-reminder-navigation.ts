import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"

import { findDeadlineProjectId } from "@/database/repositories/deadline-repository"
import type { DeadlineReference } from "@/domain/deadlines/deadline"
import { parseReminderId } from "@/domain/deadlines/reminder"
import { useOpenDeadlineRecord } from "@/hooks/deadlines/use-open-deadline-record"
import { useIsLocked } from "@/hooks/lock/use-is-locked"
import { useServiceContext } from "@/hooks/use-service-context"
import { ignoreFailure } from "@/services/ignore-failure"

/** Opens the record of a tapped reminder as soon as the app is unlocked. */
export function useReminderNavigation(): void {
  const { database, adapters } = useServiceContext()
  const navigation = useNavigation()
  const openDeadlineRecord = useOpenDeadlineRecord()
  const isLocked = useIsLocked()
  const [tappedDeadline, setTappedDeadline] = useState<DeadlineReference | null>(null)

  const openTappedDeadline = useEffectEvent(async (deadline: DeadlineReference) => {
    const projectId = await database.runRead((executor) =>
      findDeadlineProjectId(executor, deadline),
    )
    setTappedDeadline(null)
    if (projectId === null) navigation.navigate("Home", { screen: "Deadlines" }, { pop: true })
    else openDeadlineRecord(projectId, deadline)
  })

  useEffect(
    () =>
      adapters.notificationScheduler.subscribeToResponses((reminderId) =>
        setTappedDeadline(parseReminderId(reminderId)),
      ),
    [adapters],
  )

  useEffect(() => {
    if (tappedDeadline !== null && !isLocked) void ignoreFailure(openTappedDeadline(tappedDeadline))
  }, [tappedDeadline, isLocked])
}
