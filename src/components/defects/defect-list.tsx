import { useNavigation } from "@react-navigation/native"
import Construction from "lucide-react-native/icons/construction"
import FileText from "lucide-react-native/icons/file-text"
import ListFilter from "lucide-react-native/icons/list-filter"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DefectListRow } from "@/components/defects/defect-list-row"
import { PagedList } from "@/components/query/paged-list"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { ListToolbar } from "@/components/ui/list-toolbar"
import { Separator } from "@/components/ui/separator"
import { isDefectFilterEmpty, type DefectFilter } from "@/domain/defects/defect-filter"
import { useDefectRows } from "@/hooks/defects/use-defect-queries"
import { useListExtentQuery } from "@/hooks/use-paged-rows"

const ESTIMATED_ROW_HEIGHT = 100

export interface DefectListProps {
  projectId: string
  filter: DefectFilter
  targetDefectId: string | undefined
  onClearFilter: () => void
  onAddDefect: () => void
  onCreateNotice: () => void
}

export function DefectList({
  projectId,
  filter,
  targetDefectId,
  onClearFilter,
  onAddDefect,
  onCreateNotice,
}: DefectListProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const rows = useDefectRows(projectId, filter)
  const defectCount = useListExtentQuery(rows, targetDefectId).data?.rowCount ?? 0

  const toolbar = (
    <ListToolbar
      summary={t("defects.defectCount", { count: defectCount })}
      action={{ icon: FileText, label: t("reports.notice.title"), onPress: onCreateNotice }}
    />
  )
  const emptyState = isDefectFilterEmpty(filter) ? (
    <EmptyState
      icon={Construction}
      title={t("defects.emptyTitle")}
      message={t("defects.emptyMessage")}
      actionVariant="secondary"
      action={{ label: t("defects.add"), onPress: onAddDefect }}
    />
  ) : (
    <EmptyState
      icon={ListFilter}
      title={t("defects.noMatchesTitle")}
      message={t("defects.noMatchesMessage")}
      actionVariant="secondary"
      action={{ label: t("defects.clearFilters"), onPress: onClearFilter }}
    />
  )

  return (
    <>
      <PagedList
        rows={rows}
        estimatedRowHeight={ESTIMATED_ROW_HEIGHT}
        targetRecordId={targetDefectId}
        header={defectCount > 0 ? toolbar : undefined}
        emptyState={emptyState}
        renderRow={({ row: defect }) => (
          <>
            <DefectListRow
              defect={defect}
              onPress={() =>
                navigation.navigate("DefectDetail", { projectId, defectId: defect.id })
              }
            />
            <Separator className="ml-4" />
          </>
        )}
      />
      <FloatingButton label={t("defects.newTitle")} onPress={onAddDefect} />
    </>
  )
}
