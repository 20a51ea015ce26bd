import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AssignmentFilterCapsules, StatusFilterCapsules } from "@/components/defects/defect-filters"
import { DrawingHeader } from "@/components/drawings/drawing-header"
import { PinnedDrawing } from "@/components/drawings/pinned-drawing"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { DeletedRecordScreen } from "@/components/records/deleted-record-screen"
import { Screen } from "@/components/ui/screen"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import { useDrawingQuery } from "@/hooks/drawings/use-drawing-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DrawingScreen({ route: { params } }: StackScreenProps<"Drawing">): ReactElement {
  const { t } = useTranslation()
  const drawingQuery = useDrawingQuery(params.drawingId)
  const [filter, setFilter] = useState(params.filter ?? EMPTY_DEFECT_FILTER)

  return (
    <ScreenQueryBoundary query={drawingQuery}>
      {(drawing) =>
        drawing ? (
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
        ) : (
          <DeletedRecordScreen title={t("drawings.missingTitle")} />
        )
      }
    </ScreenQueryBoundary>
  )
}
