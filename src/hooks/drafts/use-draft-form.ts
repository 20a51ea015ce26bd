import { zodResolver } from "@hookform/resolvers/zod"
import { useIsMutating, useQueryClient, type MutationScope } from "@tanstack/react-query"
import { useRef, useState } from "react"
import { useForm, useWatch, type DefaultValues, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"

import type { Transaction } from "@/database/database"
import {
  commitDraft,
  deleteDraft,
  listUnsavedAttachments,
  saveDraft,
} from "@/database/repositories/draft-repository"
import { buildDraftKey, hasChangedValues } from "@/domain/drafts"
import type { Attachment } from "@/domain/entities/attachment"
import type { DraftIdentity, FormValues } from "@/domain/entities/draft"
import { useDraftAutosave } from "@/hooks/drafts/use-draft-autosave"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useServiceContext } from "@/hooks/use-service-context"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { ignoreFailure } from "@/services/ignore-failure"

type SaveListener = (recordId: string) => void

/** The part of a draft form that does not depend on its fields. */
export interface DraftController {
  identity: DraftIdentity
  key: string
  /**
   * Mutations in this scope run in sequence, so saving or discarding waits for attachments that are
   * still being stored, even when the form was closed and reopened meanwhile.
   */
  mutationScope: MutationScope
  /** The form opened with the content of an earlier draft. */
  isRestored: boolean
  hasConflicts: boolean
  hasChanges: boolean
  addedAttachments: Attachment[]
  removedAttachmentIds: string[]
  isSaving: boolean
  saveFailure: "saveFailed" | "attachmentFailed" | null
  /** True once the record is saved or `closeDraft` was called. */
  getIsClosed: () => boolean
  /** Stops autosaving and lets the user leave without a question. Call it after deleting the record. */
  closeDraft: () => void
  persistDraft: () => Promise<void>
  /** Cancels a save that waits for the attachment, which would close the form over the failure. */
  reportAttachmentFailure: () => void
  /** With true, the next save is refused once, so that the user notices a photo that needs a retry. */
  setHasUnsavedPhotos: (hasUnsavedPhotos: boolean) => void
  /** Deletes the draft with its attachments and resets the form. */
  discardDraft: (onDiscarded: () => void) => void
  /** Hides a saved attachment. It is deleted when the form is saved. */
  markAttachmentRemoved: (attachmentId: string) => void
  /** Validates and saves the record once, however often it is called. */
  submitForm: (onSaved: SaveListener) => void
}

export interface DraftForm<Values extends FormValues, Input> {
  form: UseFormReturn<Values, unknown, Input>
  draft: DraftController
  /** Reuses a saved form for another new record. */
  startNextRecord: (values: Values) => void
}

export interface DraftFormOptions<Values extends FormValues, Input> {
  session: FormSession<Values>
  schema: z.ZodType<Input, Values>
  /** Returns the id of the record, which becomes the owner of the draft's attachments. */
  saveRecord: (transaction: Transaction, input: Input) => Promise<string>
  /** Returns true when it displayed the error itself, such as under a field. */
  displaySaveError?: (error: Error) => boolean
}

/** A react-hook-form form whose values and attachments survive process death until it is saved. */
export function useDraftForm<Values extends FormValues, Input>({
  session: { identity, savedValues, restoredDraft, unsavedAttachments },
  schema,
  saveRecord,
  displaySaveError,
}: DraftFormOptions<Values, Input>): DraftForm<Values, Input> {
  const context = useServiceContext()
  const queryClient = useQueryClient()
  const key = buildDraftKey(identity)
  const mutationScope = { id: key }
  const form = useForm<Values, unknown, Input>({
    defaultValues: (restoredDraft?.values ?? savedValues) as DefaultValues<Values>,
    resolver: zodResolver(schema),
    mode: "onTouched",
  })
  const [baseValues, setBaseValues] = useState(savedValues)
  const [removedAttachmentIds, setRemovedAttachmentIds] = useState(
    restoredDraft?.removedAttachmentIds ?? [],
  )
  const [isRestored, setIsRestored] = useState(restoredDraft !== null)
  const [saveFailure, setSaveFailure] = useState<DraftController["saveFailure"]>(null)
  const statusRef = useRef<"editing" | "writing" | "closed">("editing")
  const isSaveCancelledRef = useRef(false)
  const shouldRefuseNextSaveRef = useRef(false)
  const { data: addedAttachments = unsavedAttachments } = useDatabaseQuery(
    ["draftAttachments", key],
    (executor) => listUnsavedAttachments(executor, key),
  )
  const pendingMutationCount = useIsMutating({
    predicate: ({ options }) => options.scope?.id === key,
  })
  const hasEdits = useWatch({
    control: form.control,
    compute: (values: Values) => hasChangedValues(baseValues, values),
  })

  async function persistDraft(removedIds = removedAttachmentIds): Promise<void> {
    // A draft that is queued behind a save or discard would outlive it and be offered again.
    if (statusRef.current !== "editing") return
    const editedValues = form.getValues()
    const draft = { ...identity, key, baseValues, editedValues, removedAttachmentIds: removedIds }
    await context.database.runTransaction((transaction) => saveDraft(transaction, draft))
  }
  useDraftAutosave(form.subscribe, persistDraft)

  function resetForm(values: Values): void {
    statusRef.current = "editing"
    queryClient.setQueryData(["draftAttachments", key], [])
    setBaseValues(values)
    setRemovedAttachmentIds([])
    setIsRestored(false)
    setSaveFailure(null)
    form.reset(values)
  }

  function writeRecord(input: Input): Promise<string> {
    statusRef.current = "writing"
    const options = { changedProjectId: identity.projectId }
    return runWriteTransaction(context, options, async (transaction) => {
      const recordId = await saveRecord(transaction, input)
      await commitDraft(transaction, { key, removedAttachmentIds }, recordId)
      return recordId
    })
  }

  /** Reads the values only now, so it includes what was typed while the save was waiting. */
  async function saveValidValues(): Promise<string | null> {
    let recordId: string | null = null
    if (isSaveCancelledRef.current) {
      shouldRefuseNextSaveRef.current = false
      setSaveFailure("attachmentFailed")
    } else {
      await form.handleSubmit(async (input) => {
        recordId = await writeRecord(input)
      })()
    }
    return recordId
  }

  const saveMutation = useServiceMutation<SaveListener, string | null>(saveValidValues, {
    scope: mutationScope,
    onSuccess: (recordId, onSaved) => {
      if (recordId === null) return
      statusRef.current = "closed"
      onSaved(recordId)
    },
    onError: (error) => {
      statusRef.current = "editing"
      if (!displaySaveError?.(error)) setSaveFailure("saveFailed")
      void ignoreFailure(persistDraft())
    },
  })

  async function deleteStoredDraft(): Promise<void> {
    statusRef.current = "writing"
    try {
      await runWriteTransaction(context, {}, (transaction) => deleteDraft(transaction, key))
    } finally {
      statusRef.current = "editing"
    }
  }

  const discardMutation = useServiceMutation<() => void>(deleteStoredDraft, {
    scope: mutationScope,
    onSuccess: (_result, onDiscarded) => {
      resetForm(baseValues)
      onDiscarded()
    },
  })

  function submitForm(onSaved: SaveListener): void {
    if (statusRef.current !== "editing") return
    isSaveCancelledRef.current = shouldRefuseNextSaveRef.current
    setSaveFailure(null)
    saveMutation.mutate(onSaved)
  }

  function markAttachmentRemoved(attachmentId: string): void {
    const removedIds = [...removedAttachmentIds, attachmentId]
    setRemovedAttachmentIds(removedIds)
    void ignoreFailure(persistDraft(removedIds))
  }

  const draft: DraftController = {
    identity,
    key,
    mutationScope,
    isRestored,
    hasConflicts: restoredDraft?.hasConflicts ?? false,
    hasChanges:
      hasEdits || addedAttachments.length + removedAttachmentIds.length + pendingMutationCount > 0,
    addedAttachments,
    removedAttachmentIds,
    isSaving: saveMutation.isPending,
    saveFailure,
    getIsClosed: () => statusRef.current === "closed",
    closeDraft: () => {
      statusRef.current = "closed"
    },
    persistDraft,
    reportAttachmentFailure: () => {
      isSaveCancelledRef.current = true
    },
    setHasUnsavedPhotos: (hasUnsavedPhotos) => {
      shouldRefuseNextSaveRef.current = hasUnsavedPhotos
    },
    discardDraft: discardMutation.mutate,
    markAttachmentRemoved,
    submitForm,
  }
  return { form, draft, startNextRecord: resetForm }
}
