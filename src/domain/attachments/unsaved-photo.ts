import type { AttachmentTarget } from "@/domain/entities/attachment"

/** A picked photo that is not stored yet. A camera photo has no other copy than the one at `uri`. */
export interface UnsavedPhoto {
  /** A file in the cache directory. */
  uri: string
  takenAt: string | null
  target: AttachmentTarget
}
