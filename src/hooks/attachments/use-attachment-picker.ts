import { useState } from "react"

import type { PickedPhoto } from "@/device/photo-picker"
import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import type { DraftController } from "@/hooks/drafts/use-draft-form"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import {
  addPhotos,
  EMPTY_PICK_RESULT,
  pickAttachments,
  type AttachmentSource,
  type PickFailure,
  type PickResult,
} from "@/services/attachments/pick-attachments"
import type { ServiceContext } from "@/services/service-context"

export interface AttachmentPickerOptions {
  /** Required when the target has a `draftKey`. It is written before the picker opens. */
  draft?: DraftController
  /** Called when at least one attachment was stored. */
  onAdded?: (attachments: [Attachment, ...Attachment[]]) => void
}

export interface AttachmentPicker {
  openPicker: (source: AttachmentSource, target: AttachmentTarget) => void
  /** True while the picker is open and while its files are stored. */
  isPending: boolean
  /** The failures of the last pick. `PickFailureBanner` displays them. */
  failures: PickFailure[]
  dismissFailures: () => void
  /** Stores the photos whose write failed. Null when there are none. */
  retryUnsavedPhotos: (() => void) | null
}

type PickRequest = { target: AttachmentTarget } & (
  | { source: AttachmentSource }
  | { photos: PickedPhoto[] }
)

function runRequest(context: ServiceContext, request: PickRequest): Promise<PickResult> {
  return "source" in request
    ? pickAttachments(context, request.target, request.source)
    : addPhotos(context, request.target, request.photos)
}

export function useAttachmentPicker({ draft, onAdded }: AttachmentPickerOptions): AttachmentPicker {
  const [lastPick, setLastPick] = useState<(PickResult & { target: AttachmentTarget }) | null>(null)
  const { mutate, isPending } = useServiceMutation(
    (context, request: PickRequest) =>
      draft
        ? draft.runAttachmentWrite(() => runRequest(context, request))
        : runRequest(context, request),
    {
      onSuccess: (result, { target }) => {
        const [firstAttachment, ...otherAttachments] = result.attachments
        const isCancelled = firstAttachment === undefined && result.failures.length === 0
        if (!isCancelled) setLastPick({ ...result, target })
        if (firstAttachment) onAdded?.([firstAttachment, ...otherAttachments])
      },
      onError: (_error, { target }) =>
        setLastPick({ ...EMPTY_PICK_RESULT, target, ...lastPick, failures: ["write_failed"] }),
    },
  )

  return {
    openPicker: (source, target) => mutate({ source, target }),
    isPending,
    failures: lastPick?.failures ?? [],
    dismissFailures: () => setLastPick(null),
    retryUnsavedPhotos: lastPick?.unsavedPhotos.length
      ? () => mutate({ target: lastPick.target, photos: lastPick.unsavedPhotos })
      : null,
  }
}
