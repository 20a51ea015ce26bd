import {
  setPendingPhotoTarget,
  type AttachmentSource,
} from "@/services/attachments/pick-attachments"
import { addDrawingsFromPhotos } from "@/services/drawings/add-drawings-from-photos"
import { DrawingImportError } from "@/services/drawings/drawing-import-error"
import {
  importDrawingFile,
  type DrawingImportOptions,
} from "@/services/drawings/import-drawing-file"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

export interface DrawingPickOptions extends DrawingImportOptions {
  /** Called when the picker has closed with a result. */
  onPicked: () => void
}

function throwPickerError(cause: unknown): never {
  throw new DrawingImportError({ reason: "picker_failed" }, cause)
}

async function pickFile(context: ServiceContext, options: DrawingPickOptions): Promise<string[]> {
  const pickedDocument = await context.adapters.documentPicker
    .pickDocument()
    .catch(throwPickerError)
  if (pickedDocument === null) return []
  options.onPicked()
  return importDrawingFile(context, pickedDocument, options)
}

async function pickPhotos(
  context: ServiceContext,
  source: "camera" | "gallery",
  { projectId, defaultTitle, signal, onPicked }: DrawingPickOptions,
): Promise<string[]> {
  const { photoPicker } = context.adapters
  const pendingPick = source === "camera" ? photoPicker.takePhoto() : photoPicker.pickPhotos()
  const pick = await pendingPick.catch(throwPickerError)
  if (pick.status === "denied") throw new DrawingImportError({ reason: `${source}_denied` })
  if (pick.status === "cancelled") return []

  onPicked()
  return addDrawingsFromPhotos(context, { projectId, title: defaultTitle, signal }, pick.photos)
}

/**
 * Opens a picker and stores its result as drawings. Returns their ids, or none when cancelled. If
 * the process dies while the camera is open, the next launch stores the photo as a standalone one.
 */
export async function pickDrawings(
  context: ServiceContext,
  source: AttachmentSource,
  options: DrawingPickOptions,
): Promise<string[]> {
  if (source === "files") return pickFile(context, options)

  await setPendingPhotoTarget(context, buildStandaloneTarget(options.projectId, "photo"))
  try {
    return await pickPhotos(context, source, options)
  } finally {
    await ignoreFailure(setPendingPhotoTarget(context, null))
  }
}
