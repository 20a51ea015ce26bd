import type { InitialState } from "@react-navigation/native"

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

/** Reopens the form whose camera was open when the process died, above its project. */
export function buildInitialState(
  interruptedDraft: DraftIdentity | null,
): InitialState | undefined {
  if (!interruptedDraft?.projectId) return undefined
  const { projectId } = interruptedDraft
  const formLocation = findFormLocation(interruptedDraft, projectId)
  if (formLocation === null) return undefined

  const [tab, formRoute] = formLocation
  const routes: StackRoute[] = [
    { name: "Home", params: undefined },
    { name: "Project", params: { projectId, tabRequest: { tab } } },
    formRoute,
  ]
  return { index: routes.length - 1, routes }
}
