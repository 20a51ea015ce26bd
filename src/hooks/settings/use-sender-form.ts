import type { UseQueryResult } from "@tanstack/react-query"

import { getSettings, updateSettings } from "@/database/repositories/settings-repository"
import type { Sender } from "@/domain/entities/settings"
import {
  buildSenderFormValues,
  senderFormSchema,
  type SenderFormValues,
} from "@/domain/settings/sender-form"
import { type DraftForm, useDraftForm } from "@/hooks/drafts/use-draft-form"
import { type FormSession, useFormSessionQuery } from "@/hooks/drafts/use-form-session-query"

/** The sender is a row of the settings table, so its key serves as the record's id. */
const SENDER_RECORD_ID = "sender"

export function useSenderFormSessionQuery(): UseQueryResult<FormSession<SenderFormValues>> {
  return useFormSessionQuery(
    { formName: "sender", projectId: null, recordId: SENDER_RECORD_ID },
    async (executor) => buildSenderFormValues((await getSettings(executor)).sender),
  )
}

export function useSenderForm(
  session: FormSession<SenderFormValues>,
): DraftForm<SenderFormValues, Sender | null> {
  return useDraftForm({
    session,
    schema: senderFormSchema,
    async saveRecord(transaction, sender) {
      await updateSettings(transaction, { sender })
      return SENDER_RECORD_ID
    },
  })
}
