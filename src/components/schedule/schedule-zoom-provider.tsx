import { createContext, useMemo, useState, type ReactElement, type ReactNode } from "react"

import type { TimelineZoom } from "@/domain/schedule/timeline"

/** The zoom is null until the user chooses one. */
type ZoomState = [zoom: TimelineZoom | null, setZoom: (zoom: TimelineZoom) => void]

export const ScheduleZoomContext = createContext<ZoomState>([null, () => {}])

/** Keeps the chart's zoom while the Schedule tab remounts to show a phase. */
export function ScheduleZoomProvider({ children }: { children: ReactNode }): ReactElement {
  const [zoom, setZoom] = useState<TimelineZoom | null>(null)
  const zoomState = useMemo<ZoomState>(() => [zoom, setZoom], [zoom])
  return <ScheduleZoomContext value={zoomState}>{children}</ScheduleZoomContext>
}
