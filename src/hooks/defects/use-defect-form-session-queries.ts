import type { UseQueryResult } from "@tanstack/react-query"

import { getDefect } from "@/database/repositories/defect-repository"
import {
  buildDefectFormValues,
  buildNewDefectFormValues,
  type DefectEventFormValues,
  type DefectFormValues,
} from "@/domain/defects/defect-form"
import type { Defect } from "@/domain/entities/defect"
import type { PinPlacement } from "@/domain/entities/drawing"
import { useFormSessionQuery, type FormSession } from "@/hooks/drafts/use-form-session-query"

export function useDefectFormSessionQuery(
  projectId: string,
  defectId: string | null,
  pin: PinPlacement | null,
): UseQueryResult<FormSession<DefectFormValues>> {
  return useFormSessionQuery(
    { formName: "defect", projectId, recordId: defectId },
    async (executor) =>
      defectId === null
        ? buildNewDefectFormValues(pin)
        : buildDefectFormValues(await getDefect(executor, defectId)),
  )
}

/** A defect's status actions and its comment action share one draft. */
export function useDefectEventSessionQuery({
  id,
  projectId,
}: Defect): UseQueryResult<FormSession<DefectEventFormValues>> {
  return useFormSessionQuery({ formName: "defect_event", projectId, recordId: id }, () => ({
    comment: "",
  }))
}
