import { memo, type ComponentType, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ProjectMenu } from "@/components/projects/project-menu"
import { TabPanel } from "@/components/projects/tab-panel"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { ScheduleZoomProvider } from "@/components/schedule/schedule-zoom-provider"
import { CapsuleTabs } from "@/components/ui/capsule-tabs"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { formatAddressLine } from "@/domain/address"
import type { Project } from "@/domain/entities/project"
import { PROJECT_TABS, type ProjectTab, type ProjectTabProps } from "@/domain/project-tabs"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"
import { useTabSelection } from "@/hooks/projects/use-tab-selection"
import { CompaniesTab } from "@/screens/companies/companies-tab"
import { DefectsTab } from "@/screens/defects/defects-tab"
import { DiaryTab } from "@/screens/diary/diary-tab"
import { DocumentsTab } from "@/screens/documents/documents-tab"
import { FinancesTab } from "@/screens/finances/finances-tab"
import { OverviewTab } from "@/screens/projects/overview-tab"
import { ScheduleTab } from "@/screens/schedule/schedule-tab"
import type { StackScreenProps } from "@/navigation/routes"

function areTabPropsEqual(previous: ProjectTabProps, next: ProjectTabProps): boolean {
  // Saving a record changes these two fields, and no tab shows them.
  const serializeProject = ({ updatedAt, lastDefectNumber, ...fields }: Project): string =>
    JSON.stringify(fields)
  return (
    previous.request === next.request &&
    serializeProject(previous.project) === serializeProject(next.project)
  )
}

/** Memoized, so that selecting a tab or saving a record does not render every mounted tab. */
const TAB_COMPONENTS: Record<ProjectTab, ComponentType<ProjectTabProps>> = {
  overview: memo(OverviewTab, areTabPropsEqual),
  finances: memo(FinancesTab, areTabPropsEqual),
  defects: memo(DefectsTab, areTabPropsEqual),
  diary: memo(DiaryTab, areTabPropsEqual),
  companies: memo(CompaniesTab, areTabPropsEqual),
  schedule: memo(ScheduleTab, areTabPropsEqual),
  documents: memo(DocumentsTab, areTabPropsEqual),
}

export function ProjectScreen({ route, navigation }: StackScreenProps<"Project">): ReactElement {
  const { t } = useTranslation()
  const projectQuery = useProjectQuery(route.params.projectId)
  const { selectedTab, mountedTabs, selectTab } = useTabSelection(route.params.tabRequest)

  return (
    <ScreenQueryBoundary query={projectQuery}>
      {(project) => (
        <Screen>
          <ScreenHeader
            title={project.name}
            subtitle={formatAddressLine(project.siteAddress) ?? project.client}
            right={<ProjectMenu project={project} />}
            onBack={() => navigation.goBack()}
          />
          <CapsuleTabs
            options={PROJECT_TABS.map((value) => ({ value, label: t(`projects.tabs.${value}`) }))}
            value={selectedTab}
            className="mx-4 mt-1 mb-2"
            onChange={selectTab}
          />
          <ScheduleZoomProvider>
            <View className="flex-1">
              {PROJECT_TABS.map((tab) => {
                const mountedTab = mountedTabs[tab]
                const TabContent = TAB_COMPONENTS[tab]
                if (mountedTab === undefined) return null
                return (
                  <TabPanel
                    key={`${tab}:${mountedTab.requestCount}`}
                    isSelected={tab === selectedTab}
                  >
                    <TabContent project={project} request={mountedTab.request} />
                  </TabPanel>
                )
              })}
            </View>
          </ScheduleZoomProvider>
        </Screen>
      )}
    </ScreenQueryBoundary>
  )
}
