import { DrawerActions, useNavigation } from "@react-navigation/native"
import HardHat from "lucide-react-native/icons/hard-hat"
import Menu from "lucide-react-native/icons/menu"
import Settings from "lucide-react-native/icons/settings"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { ImportButton } from "@/components/archive/import-button"
import { ProjectCardList } from "@/components/projects/project-card-list"
import { QueryBoundary } from "@/components/query/query-boundary"
import { SearchButton } from "@/components/search/search-button"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useProjectSummariesQuery } from "@/hooks/projects/use-project-queries"

export function ProjectListScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const summariesQuery = useProjectSummariesQuery()

  function openProjectForm(): void {
    navigation.navigate("ProjectForm", {})
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("projects.title")}
        left={
          <IconButton
            icon={Menu}
            label={t("projects.openMenu")}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        }
        right={
          <IconButton
            icon={Settings}
            label={t("projects.settings")}
            onPress={() => navigation.navigate("Home", { screen: "Settings" })}
          />
        }
      />
      <SearchButton />
      <QueryBoundary query={summariesQuery}>
        {(summaries) =>
          summaries.length > 0 ? (
            <>
              <ProjectCardList summaries={summaries} />
              <FloatingButton label={t("projects.new")} onPress={openProjectForm} />
            </>
          ) : (
            <ScrollView contentContainerClassName="grow pb-12">
              <EmptyState
                icon={HardHat}
                title={t("projects.emptyTitle")}
                message={t("projects.emptyMessage")}
                action={{ label: t("projects.create"), onPress: openProjectForm }}
              >
                <ImportButton />
              </EmptyState>
            </ScrollView>
          )
        }
      </QueryBoundary>
    </Screen>
  )
}
