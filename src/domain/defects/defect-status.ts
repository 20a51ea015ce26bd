import { OPEN_DEFECT_STATUSES, type Defect, type DefectStatus } from "@/domain/entities/defect"

const DEFECT_ACTIONS = ["start", "mark_fixed", "reopen", "accept"] as const
export type DefectAction = (typeof DEFECT_ACTIONS)[number]

export const DEFECT_EVENT_ACTIONS = [...DEFECT_ACTIONS, "comment"] as const
export type DefectEventAction = (typeof DEFECT_EVENT_ACTIONS)[number]

interface DefectTransition {
  fromStatuses: readonly DefectStatus[]
  toStatus: DefectStatus
}

export const DEFECT_TRANSITIONS: Record<DefectAction, DefectTransition> = {
  start: { fromStatuses: ["open"], toStatus: "in_progress" },
  mark_fixed: { fromStatuses: ["open", "in_progress"], toStatus: "fixed" },
  accept: { fromStatuses: ["fixed"], toStatus: "accepted" },
  reopen: { fromStatuses: ["fixed", "accepted"], toStatus: "open" },
}

export function listAllowedActions(status: DefectStatus): DefectAction[] {
  return DEFECT_ACTIONS.filter((action) => DEFECT_TRANSITIONS[action].fromStatuses.includes(status))
}

export function isDefectOverdue(
  { status, deadline }: Pick<Defect, "status" | "deadline">,
  today: string,
): boolean {
  return OPEN_DEFECT_STATUSES.includes(status) && deadline !== null && deadline < today
}
