import type { DeadlineReference } from "@/domain/deadlines/deadline"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import type { DraftIdentity } from "@/domain/entities/draft"
import type { ProjectTab } from "@/domain/project-tabs"
import type { StackParams } from "@/navigation/routes"

type StackRoute = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] }
}[keyof StackParams]

interface StackState {
  index: number
  routes: StackRoute[]
}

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
): StackState {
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
): StackState | undefined {
  if (interruptedDraft?.projectId) {
    const formLocation = findFormLocation(interruptedDraft, interruptedDraft.projectId)
    if (formLocation !== null) return buildProjectState(interruptedDraft.projectId, ...formLocation)
  }
  return interruptedTarget ? buildProjectState(interruptedTarget.projectId, "documents") : undefined
}

/** Shows a reminder's record above the tab that lists it. */
export function buildReminderState(
  projectId: string,
  { kind, recordId }: DeadlineReference,
): StackState {
  if (kind === "defect") {
    const params = { projectId, defectId: recordId }
    return buildProjectState(projectId, "defects", { name: "DefectDetail", params })
  }
  const params = { projectId, invoiceId: recordId }
  return buildProjectState(projectId, "finances", { name: "InvoiceDetail", params })
}
