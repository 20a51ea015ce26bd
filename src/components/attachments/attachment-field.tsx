import { useImperativeHandle, type ReactElement, type Ref } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { PickFailureBanner } from "@/components/attachments/pick-failure-banner"
import { RemovableAttachmentList } from "@/components/attachments/removable-attachment-list"
import { SOURCE_ICONS } from "@/components/attachments/source-icons"
import { ToolButton } from "@/components/attachments/tool-button"
import { deleteAttachments } from "@/database/repositories/attachment-repository"
import type { AttachmentKind, AttachmentOwnerType } from "@/domain/entities/attachment"
import { useAttachmentPicker } from "@/hooks/attachments/use-attachment-picker"
import { useOwnerAttachmentsQuery } from "@/hooks/attachments/use-owner-attachments-query"
import type { DraftController } from "@/hooks/drafts/use-draft-form"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import { ATTACHMENT_SOURCES, type AttachmentSource } from "@/services/attachments/pickers"
import { runWriteTransaction } from "@/services/files/write-transaction"

export interface AttachmentFieldHandle {
  openPicker: (source: AttachmentSource) => void
}

export interface AttachmentFieldProps {
  draft: DraftController
  projectId: string
  ownerType: AttachmentOwnerType
  kind: AttachmentKind
  acceptsFiles?: boolean
  /** False in a form that adds to its record instead of editing it, such as a status change. */
  showsSavedAttachments?: boolean
  ref?: Ref<AttachmentFieldHandle>
}

/** Adds and removes a form's attachments. The record changes only when the form is saved. */
export function AttachmentField({
  draft,
  projectId,
  ownerType,
  kind,
  acceptsFiles = false,
  showsSavedAttachments = true,
  ref,
}: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation()
  const picker = useAttachmentPicker({ draft })
  const ownerId = showsSavedAttachments ? draft.identity.recordId : null
  // A repair photo belongs to a history row, which cannot be edited.
  const savedAttachments = (useOwnerAttachmentsQuery(ownerId).data ?? []).filter(
    ({ id, defectEventId }) => defectEventId === null && !draft.removedAttachmentIds.includes(id),
  )
  const deletion = useServiceMutation((context, attachmentId: string) =>
    runWriteTransaction(context, {}, (transaction) =>
      deleteAttachments(transaction, [attachmentId]),
    ),
  )
  const sources = ATTACHMENT_SOURCES.filter((source) => acceptsFiles || source !== "files")

  function openPicker(source: AttachmentSource): void {
    // An attachment that is added during the save would miss the record.
    if (draft.isSaving) return
    picker.openPicker(source, { projectId, ownerType, ownerId: null, kind, draftKey: draft.key })
  }
  useImperativeHandle(ref, () => ({ openPicker }))

  function handleRemove(attachmentId: string): void {
    const isSaved = savedAttachments.some(({ id }) => id === attachmentId)
    if (isSaved) draft.markAttachmentRemoved(attachmentId)
    else deletion.mutate(attachmentId)
  }

  return (
    <View className="gap-3">
      <PickFailureBanner picker={picker} />
      <RemovableAttachmentList
        attachments={[...savedAttachments, ...draft.addedAttachments]}
        isAdding={picker.isPending}
        onRemove={handleRemove}
      >
        <View className={twMerge("grow flex-row gap-2", acceptsFiles ? "basis-72" : "basis-52")}>
          {sources.map((source) => (
            <ToolButton
              key={source}
              icon={SOURCE_ICONS[source]}
              label={t(`attachments.sources.${source}`)}
              disabled={picker.isPending}
              onPress={() => openPicker(source)}
            />
          ))}
        </View>
      </RemovableAttachmentList>
    </View>
  )
}
