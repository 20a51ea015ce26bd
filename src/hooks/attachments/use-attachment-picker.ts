import { useState } from "react"

import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import type { DraftController } from "@/hooks/drafts/use-draft-form"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import type { AttachmentFailure } from "@/services/attachments/attachment-error"
import {
  addPhotos,
  pickAttachments,
  type PickFailure,
} from "@/services/attachments/pick-attachments"
import type { AttachmentSource } from "@/services/attachments/pickers"

export interface AttachmentPickerOptions {
  /** Required when the target has a `draftKey`. It is written before the picker opens. */
  draft?: DraftController
  initialFailures?: PickFailure[]
  /** Called when at least one attachment was stored. */
  onAdded?: (attachments: [Attachment, ...Attachment[]]) => void
}

export interface AttachmentPicker {
  openPicker: (source: AttachmentSource, target: AttachmentTarget) => void
  /** True while the picker is open and while its files are stored. */
  isPending: boolean
  /** Those of the last pick and of every unsaved photo. `PickFailureBanner` displays them. */
  failures: AttachmentFailure[]
  dismissFailures: () => void
  /** Stores the photos whose write failed. Null when there are none. */
  retryUnsavedPhotos: (() => void) | null
}

type PickRequest = { source: AttachmentSource; target: AttachmentTarget } | "retry"

export function useAttachmentPicker({
  draft,
  initialFailures = [],
  onAdded,
}: AttachmentPickerOptions): AttachmentPicker {
  const [failures, setFailures] = useState(initialFailures)
  // The cache holds the only copy of a camera photo, so a later pick must not drop its retry.
  const retryableFailures = failures.filter(({ unsavedPhoto }) => unsavedPhoto !== undefined)
  const unsavedPhotos = failures.flatMap(({ unsavedPhoto }) => unsavedPhoto ?? [])

  function updateFailures(nextFailures: PickFailure[]): void {
    setFailures(nextFailures)
    draft?.setHasUnsavedPhotos(nextFailures.some(({ unsavedPhoto }) => unsavedPhoto !== undefined))
  }

  const { mutate, isPending } = useServiceMutation(
    async (context, request: PickRequest) => {
      await draft?.persistDraft()
      return request === "retry"
        ? addPhotos(context, unsavedPhotos)
        : pickAttachments(context, request.target, request.source)
    },
    {
      scope: draft?.mutationScope,
      onSuccess: (result, request) => {
        if (result.failures.length > 0) draft?.reportAttachmentFailure()
        const earlierFailures = request === "retry" ? [] : retryableFailures
        updateFailures([...earlierFailures, ...result.failures])

        const [firstAttachment, ...otherAttachments] = result.attachments
        if (firstAttachment) onAdded?.([firstAttachment, ...otherAttachments])
      },
      onError: () => {
        if (unsavedPhotos.length === 0) setFailures([{ reason: "write_failed" }])
      },
    },
  )

  return {
    openPicker: (source, target) => mutate({ source, target }),
    isPending,
    failures: failures.map(({ reason }) => reason),
    dismissFailures: () => updateFailures([]),
    retryUnsavedPhotos: unsavedPhotos.length > 0 ? () => mutate("retry") : null,
  }
}
