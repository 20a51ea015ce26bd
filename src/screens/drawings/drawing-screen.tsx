import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { AssignmentFilterCapsules, StatusFilterCapsules } from "@/components/defects/defect-filters"
import { DrawingHeader } from "@/components/drawings/drawing-header"
import { PinnedDrawing } from "@/components/drawings/pinned-drawing"
import { RecordQueryBoundary } from "@/components/records/record-query-boundary"
import { Screen } from "@/components/ui/screen"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import { useDrawingQuery } from "@/hooks/drawings/use-drawing-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DrawingScreen({ route: { params } }: StackScreenProps<"Drawing">): ReactElement {
  const drawingQuery = useDrawingQuery(params.drawingId)
  const [filter, setFilter] = useState(params.filter ?? EMPTY_DEFECT_FILTER)

  return (
    <RecordQueryBoundary query={drawingQuery}>
      {(drawing) => (
        <Screen>
          <DrawingHeader drawing={drawing} />
          <View className="pb-2">
            <StatusFilterCapsules filter={filter} onChange={setFilter}>
              <AssignmentFilterCapsules
                projectId={params.projectId}
                filter={filter}
                onChange={setFilter}
              />
            </StatusFilterCapsules>
          </View>
          <PinnedDrawing drawing={drawing} filter={filter} focusedDefectId={params.defectId} />
        </Screen>
      )}
    </RecordQueryBoundary>
  )
}
