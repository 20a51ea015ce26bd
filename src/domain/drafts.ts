import type { Draft, DraftIdentity, FormValues } from "@/domain/entities/draft"

export function buildDraftKey({ formName, projectId, recordId }: DraftIdentity): string {
  return [formName, projectId ?? "", recordId ?? ""].join(":")
}

/** Returns the fields of `values` that differ from `baseValues`. */
function pickChangedValues(baseValues: FormValues, values: FormValues): FormValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([fieldName, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[fieldName]),
    ),
  )
}

export function hasChangedValues(baseValues: FormValues, values: FormValues): boolean {
  return Object.keys(pickChangedValues(baseValues, values)).length > 0
}

/**
 * Applies a draft to a form's saved values. A field that was saved after the draft was started keeps
 * its saved value, so an old draft cannot undo a payment that was recorded from the list.
 */
export function restoreDraftValues<Values extends FormValues>(
  savedValues: Values,
  draft: Draft,
): Values {
  const isNewRecord = draft.recordId === null
  const laterSavedValues = isNewRecord ? {} : pickChangedValues(draft.baseValues, savedValues)
  return { ...savedValues, ...draft.editedValues, ...laterSavedValues }
}
