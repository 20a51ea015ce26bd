import { useDrawerStatus, type DrawerContentComponentProps } from "@react-navigation/drawer"
import Building from "lucide-react-native/icons/building"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import HardHat from "lucide-react-native/icons/hard-hat"
import Search from "lucide-react-native/icons/search"
import Settings from "lucide-react-native/icons/settings"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"

import { AppMark } from "@/components/ui/app-mark"
import { ListRow } from "@/components/ui/list-row"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useProjectListQuery } from "@/hooks/projects/use-project-queries"

const MAX_QUICK_SWITCH_PROJECT_COUNT = 12

const MENU_ITEMS = [
  { routeName: "ProjectList", icon: Building, labelKey: "projects.title" },
  { routeName: "Deadlines", icon: CalendarClock, labelKey: "deadlines.title" },
  { routeName: "Search", icon: Search, labelKey: "search.title" },
  { routeName: "Settings", icon: Settings, labelKey: "projects.settings" },
] as const

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation()
  const isOpen = useDrawerStatus() === "open"
  const selectedRouteName = state.routes[state.index]?.name
  const activeProjects = (useProjectListQuery().data ?? [])
    .filter((project) => project.status === "active")
    .slice(0, MAX_QUICK_SWITCH_PROJECT_COUNT)

  function openRoute(routeName: string, params?: object): void {
    navigation.closeDrawer()
    navigation.navigate(routeName, params)
  }

  return (
    <Screen>
      <ScrollView aria-hidden={!isOpen} contentContainerClassName="px-2 pb-4">
        <View className="flex-row items-center gap-3 px-4 py-5">
          <AppMark size={36} />
          <Text variant="title">Baufolio</Text>
        </View>
        {MENU_ITEMS.map(({ routeName, icon, labelKey }) => (
          <ListRow
            key={routeName}
            icon={icon}
            label={t(labelKey)}
            hasChevron={false}
            className={routeName === selectedRouteName ? "rounded-xl bg-muted" : "rounded-xl"}
            onPress={() => openRoute(routeName)}
          />
        ))}
        {activeProjects.length > 0 && (
          <Text role="heading" variant="overline" tone="muted" className="px-4 pt-6 pb-2">
            {t("projects.activeProjects")}
          </Text>
        )}
        {activeProjects.map((project) => (
          <ListRow
            key={project.id}
            icon={HardHat}
            label={project.name}
            maxLabelLineCount={2}
            hasChevron={false}
            className="rounded-xl"
            onPress={() => openRoute("Project", { projectId: project.id })}
          />
        ))}
      </ScrollView>
    </Screen>
  )
}
