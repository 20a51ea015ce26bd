import { useNavigation } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { AssignmentFilterCapsules, StatusFilterCapsules } from "@/components/defects/defect-filters"
import { DefectList } from "@/components/defects/defect-list"
import { DefectDrawingsView } from "@/components/drawings/defect-drawings-view"
import { DefectNoticeSheet } from "@/components/reports/defect-notice-sheet"
import { CapsuleTabs } from "@/components/ui/capsule-tabs"
import {
  EMPTY_DEFECT_FILTER,
  matchesNewDefect,
  type DefectFilter,
} from "@/domain/defects/defect-filter"
import type { ProjectTabProps } from "@/domain/project-tabs"

const VIEW_MODES = ["list", "drawings"] as const

export function DefectsTab({ project: { id: projectId }, request }: ProjectTabProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>("list")
  const [filter, setFilter] = useState({ ...EMPTY_DEFECT_FILTER, ...request?.defectFilter })
  const [targetDefectId, setTargetDefectId] = useState(request?.recordId)
  const [isNoticeSheetOpen, setIsNoticeSheetOpen] = useState(false)

  function handleFilterChange(nextFilter: DefectFilter): void {
    setFilter(nextFilter)
    setTargetDefectId(undefined)
  }

  function openNewDefectForm(): void {
    if (!matchesNewDefect(filter.status)) handleFilterChange({ ...filter, status: "all" })
    navigation.navigate("DefectForm", { projectId, filter })
  }

  return (
    <>
      <View className="gap-1 pb-2">
        <StatusFilterCapsules filter={filter} onChange={handleFilterChange} />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
        >
          <CapsuleTabs
            options={VIEW_MODES.map((value) => ({ value, label: t(`defects.views.${value}`) }))}
            value={viewMode}
            onChange={setViewMode}
          />
          <AssignmentFilterCapsules
            projectId={projectId}
            filter={filter}
            onChange={handleFilterChange}
          />
        </ScrollView>
      </View>
      {viewMode === "list" ? (
        <DefectList
          projectId={projectId}
          filter={filter}
          targetDefectId={targetDefectId}
          onClearFilter={() => handleFilterChange(EMPTY_DEFECT_FILTER)}
          onAddDefect={openNewDefectForm}
          onCreateNotice={() => setIsNoticeSheetOpen(true)}
        />
      ) : (
        <DefectDrawingsView projectId={projectId} filter={filter} />
      )}
      <DefectNoticeSheet
        isOpen={isNoticeSheetOpen}
        projectId={projectId}
        filter={filter}
        onClose={() => setIsNoticeSheetOpen(false)}
      />
    </>
  )
}
