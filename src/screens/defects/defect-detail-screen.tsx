import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DefectDetailView } from "@/components/defects/defect-detail-view"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { DeletedRecordScreen } from "@/components/records/deleted-record-screen"
import { useDefectDetailsQuery } from "@/hooks/defects/use-defect-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DefectDetailScreen({ route }: StackScreenProps<"DefectDetail">): ReactElement {
  const { t } = useTranslation()
  const defectQuery = useDefectDetailsQuery(route.params.defectId)
  return (
    <ScreenQueryBoundary query={defectQuery}>
      {(defect) =>
        defect ? (
          // A tapped reminder can change this screen's `defectId`.
          <DefectDetailView key={defect.id} defect={defect} />
        ) : (
          <DeletedRecordScreen title={t("defects.missingTitle")} />
        )
      }
    </ScreenQueryBoundary>
  )
}
