import type { AttachmentKind, AttachmentTarget } from "@/domain/entities/attachment"

/** The target of an attachment that belongs to the project itself, not to one of its records. */
export function buildStandaloneTarget(projectId: string, kind: AttachmentKind): AttachmentTarget {
  return { projectId, ownerType: "project", ownerId: null, kind, draftKey: null }
}
