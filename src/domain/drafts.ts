import type { Attachment } from "@/domain/entities/attachment"
import type { Draft, DraftIdentity, FormValues } from "@/domain/entities/draft"

export function buildDraftKey({ formName, projectId, recordId }: DraftIdentity): string {
  return [formName, projectId ?? "", recordId ?? ""].join(":")
}

/** Returns the fields of `values` that differ from `baseValues`. */
function pickChangedValues(
  baseValues: FormValues,
  values: FormValues,
  serializeValue: (value: unknown) => string = JSON.stringify,
): FormValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([fieldName, value]) => serializeValue(value) !== serializeValue(baseValues[fieldName]),
    ),
  )
}

/** Serializes "500,00" like "500.00", because a change of language reformats every saved number. */
function serializeWithDecimalPoint(value: unknown): string {
  return JSON.stringify(value, (_key, child: unknown) =>
    typeof child === "string" ? child.replace(/^(-?\d+),(\d+)$/, "$1.$2") : child,
  )
}

export function hasChangedValues(baseValues: FormValues, values: FormValues): boolean {
  return Object.keys(pickChangedValues(baseValues, values)).length > 0
}

/** Counts the attachments that are deleted with a draft, which excludes its linked photos. */
export function countDraftOwnedAttachments(unsavedAttachments: Attachment[]): number {
  return unsavedAttachments.filter(({ ownerType }) => ownerType !== "project").length
}

/**
 * Applies a draft to a form's saved values. A field that was saved after the draft was started keeps
 * its saved value, so an old draft cannot undo a payment that was recorded from the list. Only a
 * single text that the user edited takes precedence, because it replaces no rows.
 */
export function restoreDraftValues<Values extends FormValues>(
  savedValues: Values,
  { recordId, baseValues, editedValues }: Draft,
): Values {
  const laterSavedValues =
    recordId === null ? {} : pickChangedValues(baseValues, savedValues, serializeWithDecimalPoint)
  const editedTexts = Object.entries(pickChangedValues(baseValues, editedValues)).filter(
    ([, value]) => typeof value === "string",
  )
  return {
    ...savedValues,
    ...editedValues,
    ...laterSavedValues,
    ...Object.fromEntries(editedTexts),
  }
}
