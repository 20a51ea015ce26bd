import type { UseQueryResult } from "@tanstack/react-query"

import { findCompany } from "@/database/repositories/company-repository"
import { getDefect } from "@/database/repositories/defect-repository"
import { findDraft } from "@/database/repositories/draft-repository"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import {
  buildDefectFormValues,
  buildNewDefectFormValues,
  type DefectEventFormValues,
  type DefectFormValues,
} from "@/domain/defects/defect-form"
import { listAllowedActions } from "@/domain/defects/defect-status"
import { buildDraftKey } from "@/domain/drafts"
import type { Defect } from "@/domain/entities/defect"
import type { DraftIdentity } from "@/domain/entities/draft"
import type { PinPlacement } from "@/domain/entities/drawing"
import { useFormSessionQuery, type FormSession } from "@/hooks/drafts/use-form-session-query"

/** A new defect takes the company and trade of `filter`, which would otherwise hide it. */
export function useDefectFormSessionQuery(
  projectId: string,
  defectId: string | null,
  pin: PinPlacement | null,
  filter = EMPTY_DEFECT_FILTER,
): UseQueryResult<FormSession<DefectFormValues>> {
  return useFormSessionQuery(
    { formName: "defect", projectId, recordId: defectId },
    async (executor) => {
      if (defectId !== null) return buildDefectFormValues(await getDefect(executor, defectId))
      const company =
        filter.companyId === null ? null : await findCompany(executor, filter.companyId)
      return {
        ...buildNewDefectFormValues(pin),
        companyId: company?.id ?? "",
        tradeId: filter.tradeId ?? company?.tradeId ?? "",
      }
    },
  )
}

/**
 * A defect's status actions and its comment action share one draft. Without `action`, the session has
 * the action of that draft, as long as the defect's status allows it.
 */
export function useDefectEventSessionQuery(
  { id, projectId, status }: Defect,
  action?: DefectEventFormValues["action"],
): UseQueryResult<FormSession<DefectEventFormValues>> {
  const identity: DraftIdentity = { formName: "defect_event", projectId, recordId: id }
  return useFormSessionQuery(identity, async (executor): Promise<DefectEventFormValues> => {
    const draft = await findDraft(executor, buildDraftKey(identity))
    const draftAction = listAllowedActions(status).find(
      (allowedAction) => allowedAction === draft?.editedValues.action,
    )
    return { action: action ?? draftAction ?? "comment", comment: "" }
  })
}
