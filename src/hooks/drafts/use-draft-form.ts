import { zodResolver } from "@hookform/resolvers/zod"
import { useQueryClient } from "@tanstack/react-query"
import { Mutex } from "async-mutex"
import { useRef, useState } from "react"
import { useForm, useWatch, type DefaultValues, type UseFormReturn } from "react-hook-form"
import type { z } from "zod"

import type { Transaction } from "@/database/database"
import { commitDraft, deleteDraft, saveDraft } from "@/database/repositories/draft-repository"
import { buildDraftKey, hasChangedValues } from "@/domain/drafts"
import type { Attachment } from "@/domain/entities/attachment"
import type { DraftIdentity, FormValues } from "@/domain/entities/draft"
import { useDraftAttachmentsQuery } from "@/hooks/drafts/use-draft-attachments-query"
import { useDraftAutosave } from "@/hooks/drafts/use-draft-autosave"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useServiceContext } from "@/hooks/use-service-context"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { ignoreFailure } from "@/services/ignore-failure"

/** The part of a draft form that does not depend on its fields. */
export interface DraftController {
  identity: DraftIdentity
  key: string
  /** The form opened with the content of an earlier draft. */
  isRestored: boolean
  hasChanges: boolean
  addedAttachments: Attachment[]
  removedAttachmentIds: string[]
  isSaving: boolean
  hasSaveFailed: boolean
  /** True once the record is saved or `closeDraft` was called. */
  getIsClosed: () => boolean
  /** Stops autosaving and lets the user leave without a question. Call it after deleting the record. */
  closeDraft: () => void
  persistDraft: () => Promise<void>
  /** Persists the draft, then runs `write`. Saving or discarding the form waits until it ends. */
  runAttachmentWrite: <Result>(write: () => Promise<Result>) => Promise<Result>
  /** Deletes the draft with its attachments and resets the form. */
  discardDraft: (onDiscarded?: () => void) => void
  /** Hides a saved attachment. It is deleted when the form is saved. */
  markAttachmentRemoved: (attachmentId: string) => void
  /** Validates and saves the record once, however often it is called. */
  submitForm: (onSaved: (recordId: string) => void) => void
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

interface SaveRequest<Input> {
  input: Input
  onSaved: (recordId: string) => void
}

/** A react-hook-form form whose values and attachments survive process death until it is saved. */
export function useDraftForm<Values extends FormValues, Input>({
  session: { identity, savedValues, restoredDraft, unsavedAttachments },
  schema,
  saveRecord,
  displaySaveError,
}: DraftFormOptions<Values, Input>): DraftForm<Values, Input> {
  const { database } = useServiceContext()
  const queryClient = useQueryClient()
  const key = buildDraftKey(identity)
  const form = useForm<Values, unknown, Input>({
    defaultValues: (restoredDraft?.values ?? savedValues) as DefaultValues<Values>,
    resolver: zodResolver(schema),
  })
  const [baseValues, setBaseValues] = useState(savedValues)
  const [removedAttachmentIds, setRemovedAttachmentIds] = useState(
    restoredDraft?.removedAttachmentIds ?? [],
  )
  const [isRestored, setIsRestored] = useState(restoredDraft !== null)
  const [hasSaveFailed, setHasSaveFailed] = useState(false)
  const [attachmentMutex] = useState(() => new Mutex())
  const statusRef = useRef<"editing" | "saving" | "closed">("editing")
  const addedAttachments = useDraftAttachmentsQuery(key).data ?? unsavedAttachments
  const hasEdits = useWatch({
    control: form.control,
    compute: (values: Values) => hasChangedValues(baseValues, values),
  })

  async function persistDraft(removedIds = removedAttachmentIds): Promise<void> {
    // A draft that is queued behind the save would outlive it and be offered again.
    if (statusRef.current !== "editing") return
    const editedValues = form.getValues()
    const draft = { ...identity, key, baseValues, editedValues, removedAttachmentIds: removedIds }
    await database.runTransaction((transaction) => saveDraft(transaction, draft))
  }
  useDraftAutosave(form.subscribe, persistDraft)

  function runAttachmentWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return attachmentMutex.runExclusive(async () => {
      await persistDraft()
      return write()
    })
  }

  function resetForm(values: Values): void {
    statusRef.current = "editing"
    queryClient.setQueryData(["draftAttachments", key], [])
    setBaseValues(values)
    setRemovedAttachmentIds([])
    setIsRestored(false)
    form.reset(values)
  }

  const saveMutation = useServiceMutation(
    async (context, { input }: SaveRequest<Input>) => {
      await attachmentMutex.waitForUnlock()
      const options = { changedProjectId: identity.projectId }
      return runWriteTransaction(context, options, async (transaction) => {
        const recordId = await saveRecord(transaction, input)
        await commitDraft(transaction, { key, removedAttachmentIds }, recordId)
        return recordId
      })
    },
    {
      onSuccess: (recordId, { onSaved }) => {
        statusRef.current = "closed"
        onSaved(recordId)
      },
      onError: (error) => {
        statusRef.current = "editing"
        setHasSaveFailed(!displaySaveError?.(error))
        void ignoreFailure(persistDraft())
      },
    },
  )

  const discardMutation = useServiceMutation<(() => void) | undefined>(
    async (context) => {
      await attachmentMutex.waitForUnlock()
      await runWriteTransaction(context, {}, (transaction) => deleteDraft(transaction, key))
    },
    {
      onSuccess: (_result, onDiscarded) => {
        resetForm(baseValues)
        onDiscarded?.()
      },
    },
  )

  function submitForm(onSaved: (recordId: string) => void): void {
    void form.handleSubmit((input) => {
      if (statusRef.current !== "editing") return
      statusRef.current = "saving"
      setHasSaveFailed(false)
      saveMutation.mutate({ input, onSaved })
    })()
  }

  function markAttachmentRemoved(attachmentId: string): void {
    const removedIds = [...removedAttachmentIds, attachmentId]
    setRemovedAttachmentIds(removedIds)
    void ignoreFailure(persistDraft(removedIds))
  }

  const draft: DraftController = {
    identity,
    key,
    isRestored,
    hasChanges: hasEdits || addedAttachments.length + removedAttachmentIds.length > 0,
    addedAttachments,
    removedAttachmentIds,
    isSaving: saveMutation.isPending,
    hasSaveFailed,
    getIsClosed: () => statusRef.current === "closed",
    closeDraft: () => {
      statusRef.current = "closed"
    },
    persistDraft,
    runAttachmentWrite,
    discardDraft: discardMutation.mutate,
    markAttachmentRemoved,
    submitForm,
  }
  return { form, draft, startNextRecord: resetForm }
}
