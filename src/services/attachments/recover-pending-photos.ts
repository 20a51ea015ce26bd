import { findDraft } from "@/database/repositories/draft-repository"
import { getSettings } from "@/database/repositories/settings-repository"
import type { DraftIdentity } from "@/domain/entities/draft"
import { addPhoto } from "@/services/attachments/add-attachment"
import { setPendingPhotoTarget } from "@/services/attachments/pickers"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

/**
 * Stores the photos of a pick during which the process died. Returns the draft that the pick
 * belonged to, so that its form can be reopened.
 */
export async function recoverPendingPhotos(context: ServiceContext): Promise<DraftIdentity | null> {
  const { database, adapters } = context
  const { pendingPhotoTarget } = await database.runRead(getSettings)
  if (pendingPhotoTarget === null) return null

  for (const photo of await adapters.photoPicker.getPendingPhotos()) {
    await ignoreFailure(addPhoto(context, pendingPhotoTarget, photo))
  }
  await setPendingPhotoTarget(context, null)

  const { draftKey } = pendingPhotoTarget
  return draftKey === null ? null : database.runRead((executor) => findDraft(executor, draftKey))
}
