import type { Transaction } from "@/database/database"
import { listDraftAttachments } from "@/database/repositories/attachment-repository"
import {
  appendDefectEvent,
  assignDraftPhotosToEvent,
} from "@/database/repositories/defect-event-repository"
import { saveDefectPin } from "@/database/repositories/defect-pin-repository"
import { changeDefectStatus, saveDefect } from "@/database/repositories/defect-repository"
import { findDrawing } from "@/database/repositories/drawing-repository"
import type { DefectFormInput } from "@/domain/defects/defect-form"
import type { DefectEventAction } from "@/domain/defects/defect-status"

export interface DefectEventFormInput {
  action: DefectEventAction
  comment: string | null
  /** The draft whose photos become the repair photos of the new history row. */
  draftKey: string
}

/** Saves the defect with its pin, and returns the defect's id. */
export async function saveDefectForm(
  transaction: Transaction,
  defectId: string | null,
  { pin, ...input }: DefectFormInput & { projectId: string },
): Promise<string> {
  const savedDefectId = await saveDefect(transaction, defectId, input)
  // A restored draft can name a drawing that was deleted since.
  if (pin !== null && (await findDrawing(transaction.executor, pin.drawingId)) !== null) {
    await saveDefectPin(transaction, { ...pin, defectId: savedDefectId })
  }
  return savedDefectId
}

/** Writes one history row: a status change, a comment or repair photos. */
export async function saveDefectEventForm(
  transaction: Transaction,
  defectId: string,
  { action, comment, draftKey }: DefectEventFormInput,
): Promise<void> {
  const hasPhotos = (await listDraftAttachments(transaction.executor, draftKey)).length > 0
  const eventId =
    action === "comment"
      ? await appendDefectEvent(transaction, defectId, {
          kind: hasPhotos ? "photo" : "comment",
          comment,
        })
      : await changeDefectStatus(transaction, defectId, action, comment)
  if (eventId !== null) await assignDraftPhotosToEvent(transaction, draftKey, eventId)
}
