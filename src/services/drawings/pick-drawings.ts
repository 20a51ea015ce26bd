import { buildStandaloneTarget } from "@/domain/standalone-target"
import { runWithPendingTarget } from "@/services/attachments/pending-pick"
import { pickDocument, pickPhotos, type AttachmentSource } from "@/services/attachments/pickers"
import { addDrawingsFromPhotos } from "@/services/drawings/add-drawings-from-photos"
import {
  importDrawingFile,
  type DrawingImportOptions,
} from "@/services/drawings/import-drawing-file"
import type { ServiceContext } from "@/services/service-context"

export interface DrawingPickOptions extends DrawingImportOptions {
  /** Called when the picker has closed with a result. */
  onPicked: () => void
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
  const { projectId, defaultTitle, onPicked } = options
  if (source === "files") {
    const pickedDocument = await pickDocument(context.adapters)
    if (pickedDocument === null) return []
    onPicked()
    return importDrawingFile(context, pickedDocument, options)
  }

  return runWithPendingTarget(context, buildStandaloneTarget(projectId, "photo"), async () => {
    const photos = await pickPhotos(context.adapters, source)
    if (photos.length === 0) return []
    onPicked()
    return addDrawingsFromPhotos(context, { ...options, title: defaultTitle }, photos)
  })
}
