import { CommonActions, useNavigation } from "@react-navigation/native"

import type { DraftIdentity } from "@/domain/entities/draft"
import type { ProjectTab, ProjectTabRequest } from "@/domain/project-tabs"
import { useCloseScreen } from "@/hooks/use-close-screen"

/**
 * Returns a function that closes a saved form. It makes `tab` show a new record, which its filter or
 * scroll position could hide, so that the user does not enter the record a second time.
 */
export function useCloseSavedForm(
  identity: DraftIdentity,
  tab: ProjectTab,
): (recordId: string) => void {
  const navigation = useNavigation()
  const closeScreen = useCloseScreen()

  return (recordId) => {
    const projectRoute = navigation.getState()?.routes.findLast(({ name }) => name === "Project")
    if (identity.recordId === null && projectRoute) {
      const tabRequest: ProjectTabRequest = { tab, recordId, keepsSelectedTab: true }
      navigation.dispatch({ ...CommonActions.setParams({ tabRequest }), source: projectRoute.key })
    }
    closeScreen()
  }
}
