import type { UseQueryResult } from "@tanstack/react-query"

import { findAttachment } from "@/database/repositories/attachment-repository"
import type { MarkupFormValues } from "@/domain/attachments/markup-form"
import { useFormSessionQuery, type FormSession } from "@/hooks/drafts/use-form-session-query"

export function useMarkupFormSessionQuery(
  projectId: string,
  attachmentId: string,
): UseQueryResult<FormSession<MarkupFormValues>> {
  return useFormSessionQuery(
    { formName: "markup", projectId, recordId: attachmentId },
    async (executor) => {
      const photo = await findAttachment(executor, attachmentId)
      return { markup: photo?.markup ?? [] }
    },
  )
}
