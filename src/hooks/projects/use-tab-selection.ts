import { useState } from "react"

import type { ProjectTab, ProjectTabRequest } from "@/domain/project-tabs"

export interface MountedTab {
  request: ProjectTabRequest | null
  /** Increases with each request, so that it can serve as the tab's React key. */
  requestCount: number
}

interface TabState {
  selectedTab: ProjectTab
  /** A tab stays mounted once it was selected, which keeps its scroll position and filters. */
  mountedTabs: Partial<Record<ProjectTab, MountedTab>>
  appliedRequest: ProjectTabRequest | undefined
}

export interface TabSelection extends TabState {
  selectTab: (tab: ProjectTab) => void
}

const EMPTY_STATE: TabState = {
  selectedTab: "overview",
  mountedTabs: {},
  appliedRequest: undefined,
}

function applyRequest(
  { selectedTab, mountedTabs }: TabState,
  request: ProjectTabRequest | undefined,
): TabState {
  const requestedTab = request?.tab ?? "overview"
  const requestCount = (mountedTabs[requestedTab]?.requestCount ?? 0) + 1
  return {
    selectedTab: request?.keepsSelectedTab ? selectedTab : requestedTab,
    mountedTabs: { ...mountedTabs, [requestedTab]: { request: request ?? null, requestCount } },
    appliedRequest: request,
  }
}

export function useTabSelection(request: ProjectTabRequest | undefined): TabSelection {
  const [state, setState] = useState(() => applyRequest(EMPTY_STATE, request))
  if (request !== state.appliedRequest) setState(applyRequest(state, request))

  function selectTab(selectedTab: ProjectTab): void {
    const mountedTabs = { [selectedTab]: { request: null, requestCount: 0 }, ...state.mountedTabs }
    setState({ ...state, selectedTab, mountedTabs })
  }

  return { ...state, selectTab }
}
