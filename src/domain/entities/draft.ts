export const FORM_NAMES = [
  "project",
  "invoice",
  "payment",
  "cost",
  "defect",
  "defect_event",
  "diary",
  "diary_addition",
  "diary_signature",
  "markup",
  "company",
  "contact",
  "trade",
  "phase",
  "title",
  "sender",
] as const
export type FormName = (typeof FORM_NAMES)[number]

/** The forms that can take over a standalone photo. Each name is also an attachment owner type. */
export const PHOTO_FORM_NAMES = ["defect", "diary", "invoice", "cost"] as const
export type PhotoFormName = (typeof PHOTO_FORM_NAMES)[number]

export interface DraftIdentity {
  formName: FormName
  /** Null for a new project and for a form outside any project. */
  projectId: string | null
  /** The record that the form edits or adds a child to. Null for a new top-level record. */
  recordId: string | null
}

export type FormValues = Record<string, unknown>

export interface Draft extends DraftIdentity {
  key: string
  /** The record's form values when the draft was started. */
  baseValues: FormValues
  editedValues: FormValues
  /** Saved attachments that are deleted when the form is saved. */
  removedAttachmentIds: string[]
}
