import type { UseQueryResult } from "@tanstack/react-query"

import { findSchedulePhase } from "@/database/repositories/schedule-phase-repository"
import { buildPhaseFormValues, type PhaseFormValues } from "@/domain/schedule/phase-form"
import { type FormSession, useFormSessionQuery } from "@/hooks/drafts/use-form-session-query"
import { useToday } from "@/hooks/use-today"

export function usePhaseFormSessionQuery(
  projectId: string,
  phaseId: string | null,
): UseQueryResult<FormSession<PhaseFormValues>> {
  const today = useToday()
  return useFormSessionQuery(
    { formName: "phase", projectId, recordId: phaseId },
    async (executor) =>
      buildPhaseFormValues(
        phaseId === null ? null : await findSchedulePhase(executor, phaseId),
        today,
      ),
  )
}
