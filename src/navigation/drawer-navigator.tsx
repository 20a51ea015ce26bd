import { createDrawerNavigator } from "@react-navigation/drawer"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DrawerMenu } from "@/navigation/drawer-menu"
import { renderRouteContainer } from "@/navigation/route-container"
import type { DrawerParams } from "@/navigation/routes"
import { DeadlinesScreen } from "@/screens/deadlines/deadlines-screen"
import { ProjectListScreen } from "@/screens/projects/project-list-screen"
import { SettingsScreen } from "@/screens/settings/settings-screen"

const Drawer = createDrawerNavigator<DrawerParams>()

export function DrawerNavigator(): ReactElement {
  const { t } = useTranslation()
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenLayout={renderRouteContainer}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: { width: 272 },
        overlayAccessibilityLabel: t("projects.closeMenu"),
      }}
    >
      <Drawer.Screen name="ProjectList" component={ProjectListScreen} />
      <Drawer.Screen name="Deadlines" component={DeadlinesScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  )
}
