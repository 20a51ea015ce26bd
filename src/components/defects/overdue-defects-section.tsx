import { useNavigation } from "@react-navigation/native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DefectListRow } from "@/components/defects/defect-list-row"
import { QueryBoundary } from "@/components/query/query-boundary"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { DefectStatusFilter } from "@/domain/defects/defect-filter"
import type { Project } from "@/domain/entities/project"
import { useDefectOverviewQuery } from "@/hooks/defects/use-defect-queries"
import { useOpenProjectTab } from "@/hooks/projects/use-open-project-tab"

export interface OverdueDefectsSectionProps {
  project: Project
}

export function OverdueDefectsSection({
  project: { id: projectId },
}: OverdueDefectsSectionProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openProjectTab = useOpenProjectTab()
  const overviewQuery = useDefectOverviewQuery(projectId)

  function openDefectsTab(status: DefectStatusFilter): void {
    openProjectTab(projectId, { tab: "defects", defectFilter: { status } })
  }

  return (
    <QueryBoundary query={overviewQuery} hasSpinner={false}>
      {({ unresolvedCount, overdueCount, overdueDefects }) => (
        <ListSection title={t("projects.tabs.defects")}>
          {overdueCount > 0 ? (
            <ListRow
              icon={CircleAlert}
              tone="destructive"
              label={t("defects.overdueCount", { count: overdueCount })}
              sublabel={t("defects.unresolvedCount", { count: unresolvedCount })}
              onPress={() => openDefectsTab("overdue")}
            />
          ) : (
            <ListRow
              icon={CircleCheck}
              label={t("defects.noOverdue")}
              sublabel={
                unresolvedCount > 0
                  ? t("defects.unresolvedCount", { count: unresolvedCount })
                  : null
              }
              onPress={() => openDefectsTab(unresolvedCount > 0 ? "unresolved" : "all")}
            />
          )}
          {overdueDefects.map((defect) => (
            <DefectListRow
              key={defect.id}
              defect={defect}
              onPress={() =>
                navigation.navigate("DefectDetail", { projectId, defectId: defect.id })
              }
            />
          ))}
        </ListSection>
      )}
    </QueryBoundary>
  )
}
