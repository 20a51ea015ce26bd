import { useEffect, useState, type ReactElement, type ReactNode } from "react"

import { getCalendarDate } from "@/domain/calendar-date"
import { useAdapters } from "@/hooks/use-service-context"
import { TodayContext } from "@/hooks/use-today"

const MINUTE_MS = 60_000

export interface TodayProviderProps {
  children: ReactNode
}

/** Checks the date at every full minute, which covers midnight and a change of time zone. */
export function TodayProvider({ children }: TodayProviderProps): ReactElement {
  const { clock, appLifecycle } = useAdapters()
  const [today, setToday] = useState(() => getCalendarDate(clock.getCurrentTime()))

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined

    function refreshToday(): void {
      const currentTime = clock.getCurrentTime()
      setToday(getCalendarDate(currentTime))
      clearTimeout(timer)
      timer = setTimeout(refreshToday, MINUTE_MS - (currentTime.getTime() % MINUTE_MS))
    }

    refreshToday()
    const unsubscribe = appLifecycle.subscribeToState(refreshToday)
    return () => {
      unsubscribe()
      clearTimeout(timer)
    }
  }, [clock, appLifecycle])

  return <TodayContext value={today}>{children}</TodayContext>
}
