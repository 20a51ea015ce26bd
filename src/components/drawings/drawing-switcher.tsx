import ChevronDown from "lucide-react-native/icons/chevron-down"
import MapIcon from "lucide-react-native/icons/map"
import { useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { twMerge } from "tailwind-merge"

import { AddDrawingFlow } from "@/components/drawings/add-drawing-flow"
import { FLOATING_CONTROL_CLASS_NAME } from "@/components/drawings/zoom-controls"
import { QueryBoundary } from "@/components/query/query-boundary"
import { EmptyState } from "@/components/ui/empty-state"
import { Icon } from "@/components/ui/icon"
import { OptionPickerSheet } from "@/components/ui/option-picker-sheet"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"
import type { DrawingSummary } from "@/database/repositories/defect-pin-repository"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import { useDrawingSummariesQuery } from "@/hooks/drawings/use-drawing-queries"

export interface DrawingSwitcherProps {
  projectId: string
  /** Determines the pin counts in the picker. */
  filter: DefectFilter
  /** Defaults to the drawing with the newest pinned defect. */
  initialDrawingId?: string
  children: (drawing: DrawingSummary) => ReactNode
}

/** Renders one of the project's drawings under a picker, or offers to add the first. */
export function DrawingSwitcher(props: DrawingSwitcherProps): ReactElement {
  const { projectId, filter } = props
  const { t } = useTranslation()
  const drawingsQuery = useDrawingSummariesQuery(projectId, filter)
  const [isAddFlowOpen, setIsAddFlowOpen] = useState(false)

  return (
    <>
      <QueryBoundary query={drawingsQuery}>
        {([firstDrawing, ...otherDrawings]) =>
          firstDrawing ? (
            <SelectedDrawing {...props} drawings={[firstDrawing, ...otherDrawings]} />
          ) : (
            <ScrollView contentContainerClassName="grow">
              <EmptyState
                icon={MapIcon}
                title={t("drawings.emptyTitle")}
                message={t("drawings.emptyMessage")}
                action={{ label: t("drawings.add"), onPress: () => setIsAddFlowOpen(true) }}
              />
            </ScrollView>
          )
        }
      </QueryBoundary>
      <AddDrawingFlow
        projectId={projectId}
        isOpen={isAddFlowOpen}
        onClose={() => setIsAddFlowOpen(false)}
      />
    </>
  )
}

interface SelectedDrawingProps extends DrawingSwitcherProps {
  drawings: [DrawingSummary, ...DrawingSummary[]]
}

function SelectedDrawing({
  drawings,
  initialDrawingId,
  children,
}: SelectedDrawingProps): ReactElement {
  const { t } = useTranslation()
  const lastPinnedDrawing = drawings.reduce((latest, drawing) =>
    drawing.lastDefectNumber > latest.lastDefectNumber ? drawing : latest,
  )
  const [drawingId, setDrawingId] = useState(initialDrawingId)
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const selectedDrawing = drawings.find(({ id }) => id === drawingId) ?? lastPinnedDrawing

  return (
    <View className="flex-1">
      <View key={selectedDrawing.id} className="flex-1">
        {children(selectedDrawing)}
      </View>
      <PressableScale
        aria-label={t("drawings.choose")}
        aria-valuetext={selectedDrawing.title}
        className={twMerge(
          FLOATING_CONTROL_CLASS_NAME,
          "absolute top-2 left-4 min-h-12 max-w-56 flex-row items-center gap-1.5 rounded-full px-4",
        )}
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle" className="shrink">
          {selectedDrawing.title}
        </Text>
        <Icon icon={ChevronDown} size={16} />
      </PressableScale>
      <OptionPickerSheet
        isOpen={isPickerOpen}
        title={t("drawings.choose")}
        options={drawings.map(({ id, title, pinCount }) => ({
          value: id,
          label: title,
          sublabel: t("drawings.pinCount", { count: pinCount }),
        }))}
        value={selectedDrawing.id}
        onSelect={setDrawingId}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  )
}
