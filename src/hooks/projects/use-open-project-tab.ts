import { useNavigation } from "@react-navigation/native"

import type { ProjectTabRequest } from "@/domain/project-tabs"

/** Returns a function that shows a project's tab, going back to the project screen if it is open. */
export function useOpenProjectTab(): (projectId: string, tabRequest: ProjectTabRequest) => void {
  const navigation = useNavigation()
  return (projectId, tabRequest) =>
    navigation.navigate("Project", { projectId, tabRequest: { ...tabRequest } }, { pop: true })
}
