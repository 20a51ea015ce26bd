import type { InitialState } from "@react-navigation/native"

import type { AttachmentTarget } from "@/domain/entities/attachment"
import type { DraftIdentity } from "@/domain/entities/draft"
import type { ProjectTab } from "@/domain/project-tabs"
import type { StackParams } from "@/navigation/routes"

type StackRoute = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] }
}[keyof StackParams]

/** Returns the tab and route of a form that can open the camera. */
function findFormLocation(
  { formName, recordId }: DraftIdentity,
  projectId: string,
): [ProjectTab, StackRoute] | null {
  const id = recordId ?? undefined
  switch (formName) {
    case "invoice":
      return ["finances", { name: "InvoiceForm", params: { projectId, invoiceId: id } }]
    case "cost":
      return ["finances", { name: "CostForm", params: { projectId, costItemId: id } }]
    case "diary":
      return ["diary", { name: "DiaryForm", params: { projectId, diaryEntryId: id } }]
    case "defect":
      return ["defects", { name: "DefectForm", params: { projectId, defectId: id } }]
    case "defect_event":
      return id ? ["defects", { name: "DefectDetail", params: { projectId, defectId: id } }] : null
    default:
      return null
  }
}

function buildProjectState(
  projectId: string,
  tab: ProjectTab,
  ...topRoutes: StackRoute[]
): InitialState {
  const routes: StackRoute[] = [
    { name: "Home", params: undefined },
    { name: "Project", params: { projectId, tabRequest: { tab } } },
    ...topRoutes,
  ]
  return { index: routes.length - 1, routes }
}

/**
 * Shows the photo of a pick during which the process died: in its form, or in the Documents tab when
 * the pick belonged to no form.
 */
export function buildInitialState(
  interruptedDraft: DraftIdentity | null,
  interruptedTarget: AttachmentTarget | null,
): InitialState | undefined {
  if (interruptedDraft?.projectId) {
    const formLocation = findFormLocation(interruptedDraft, interruptedDraft.projectId)
    if (formLocation !== null) return buildProjectState(interruptedDraft.projectId, ...formLocation)
  }
  return interruptedTarget ? buildProjectState(interruptedTarget.projectId, "documents") : undefined
}
