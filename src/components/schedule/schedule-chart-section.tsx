import { type ReactElement, use, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ScheduleChart, type ScheduleChartProps } from "@/components/schedule/schedule-chart"
import { ScheduleZoomContext } from "@/components/schedule/schedule-zoom-provider"
import { FilterCapsules } from "@/components/ui/filter-capsules"
import { getInitialZoom, TIMELINE_ZOOMS } from "@/domain/schedule/timeline"

export type ScheduleChartSectionProps = Omit<ScheduleChartProps, "zoom" | "width">

/** The chart under its zoom control. */
export function ScheduleChartSection(props: ScheduleChartSectionProps): ReactElement {
  const { t } = useTranslation()
  const [chosenZoom, setChosenZoom] = use(ScheduleZoomContext)
  const [width, setWidth] = useState(0)
  const zoom = chosenZoom ?? getInitialZoom(props.summary)

  return (
    <View
      testID="schedule-chart-section"
      className="gap-2"
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report no width. Keeping the last one keeps the scroll position.
        if (layout.width > 0) setWidth(layout.width)
      }}
    >
      <FilterCapsules
        options={TIMELINE_ZOOMS.map((value) => ({ value, label: t(`schedule.zoom.${value}`) }))}
        value={zoom}
        onChange={setChosenZoom}
      />
      {width > 0 && <ScheduleChart {...props} zoom={zoom} width={width} />}
    </View>
  )
}
