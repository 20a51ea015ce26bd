import type { UseQueryResult } from "@tanstack/react-query"

import { getSettings } from "@/database/repositories/settings-repository"
import {
  buildSenderFormValues,
  SENDER_RECORD_ID,
  type SenderFormValues,
} from "@/domain/settings/sender-form"
import { type FormSession, useFormSessionQuery } from "@/hooks/drafts/use-form-session-query"

export function useSenderFormSessionQuery(): UseQueryResult<FormSession<SenderFormValues>> {
  return useFormSessionQuery(
    { formName: "sender", projectId: null, recordId: SENDER_RECORD_ID },
    async (executor) => buildSenderFormValues((await getSettings(executor)).sender),
  )
}
