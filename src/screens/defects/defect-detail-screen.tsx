import type { ReactElement } from "react"

import { DefectDetailView } from "@/components/defects/defect-detail-view"
import { RecordQueryBoundary } from "@/components/records/record-query-boundary"
import { useDefectDetailsQuery } from "@/hooks/defects/use-defect-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DefectDetailScreen({ route }: StackScreenProps<"DefectDetail">): ReactElement {
  const defectQuery = useDefectDetailsQuery(route.params.defectId)
  // The key resets the view when `navigate` reuses this screen for another `defectId`.
  return (
    <RecordQueryBoundary query={defectQuery}>
      {(defect) => <DefectDetailView key={defect.id} defect={defect} />}
    </RecordQueryBoundary>
  )
}
