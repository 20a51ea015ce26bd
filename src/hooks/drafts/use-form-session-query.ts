import type { UseQueryResult } from "@tanstack/react-query"
import { useId } from "react"

import type { Executor } from "@/database/database"
import { findDraft, listUnsavedAttachments } from "@/database/repositories/draft-repository"
import {
  buildDraftKey,
  countDraftOwnedAttachments,
  hasChangedValues,
  restoreDraftValues,
  type RestoredValues,
} from "@/domain/drafts"
import type { Attachment } from "@/domain/entities/attachment"
import type { DraftIdentity, FormValues } from "@/domain/entities/draft"
import { useDatabaseQuery } from "@/hooks/use-database-query"

/** What a form starts from. */
export interface FormSession<Values extends FormValues> {
  identity: DraftIdentity
  /** The record as form values, or the defaults of a new record. */
  savedValues: Values
  /** Null when there is no draft, or the draft changes nothing. */
  restoredDraft: (RestoredValues<Values> & { removedAttachmentIds: string[] }) | null
  unsavedAttachments: Attachment[]
}

/** Loads a form's saved values and its draft once per mount, never from the cache. */
export function useFormSessionQuery<Values extends FormValues>(
  identity: DraftIdentity,
  loadSavedValues: (executor: Executor) => Values | Promise<Values>,
): UseQueryResult<FormSession<Values>> {
  const draftKey = buildDraftKey(identity)

  async function loadSession(executor: Executor): Promise<FormSession<Values>> {
    const savedValues = await loadSavedValues(executor)
    const draft = await findDraft(executor, draftKey)
    if (draft === null)
      return { identity, savedValues, restoredDraft: null, unsavedAttachments: [] }

    const { values, hasConflicts } = restoreDraftValues(savedValues, draft)
    const { removedAttachmentIds } = draft
    const unsavedAttachments = await listUnsavedAttachments(executor, draftKey)
    // A linked photo alone is no earlier draft: the user has just chosen this form for it.
    const addedAttachmentCount = countDraftOwnedAttachments(unsavedAttachments)
    const hasEdits =
      hasChangedValues(draft.baseValues, draft.editedValues) &&
      hasChangedValues(savedValues, values)
    const hasContent =
      hasEdits || hasConflicts || removedAttachmentIds.length + addedAttachmentCount > 0
    const restoredDraft = hasContent ? { values, hasConflicts, removedAttachmentIds } : null
    return { identity, savedValues, restoredDraft, unsavedAttachments }
  }

  return useDatabaseQuery(["formSession", draftKey, useId()], loadSession, {
    staleTime: "static",
  })
}
