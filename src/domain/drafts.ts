import type { Attachment } from "@/domain/entities/attachment"
import type { Draft, DraftIdentity, FormValues } from "@/domain/entities/draft"

export function buildDraftKey({ formName, projectId, recordId }: DraftIdentity): string {
  return [formName, projectId ?? "", recordId ?? ""].join(":")
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second)
}

function normalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === "object" && value !== null && "companyName" in value) {
    return { ...value, companyId: null, companyName: null }
  }
  return typeof value === "string" ? value.replace(/^(-?\d+),(\d+)$/, "$1.$2") : value
}

/**
 * Ignores what changes in saved values although nobody edits them: the decimal separator with the
 * language, and a row's company when that company is renamed or deleted.
 */
function isEquivalent(first: unknown, second: unknown): boolean {
  return JSON.stringify(first, normalizeValue) === JSON.stringify(second, normalizeValue)
}

function isRowList(value: unknown): value is unknown[] {
  return Array.isArray(value)
}

/** Returns the fields of `values` that differ from `baseValues`. */
function pickChangedValues(
  baseValues: FormValues,
  values: FormValues,
  isSameValue: typeof isEqual = isEqual,
): FormValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([fieldName, value]) => !isSameValue(value, baseValues[fieldName]),
    ),
  )
}

export function hasChangedValues(baseValues: FormValues, values: FormValues): boolean {
  return Object.keys(pickChangedValues(baseValues, values)).length > 0
}

/** Counts the attachments that are deleted with a draft, which excludes its linked photos. */
export function countDraftOwnedAttachments(unsavedAttachments: Attachment[]): number {
  return unsavedAttachments.filter(({ ownerType }) => ownerType !== "project").length
}

/** Merges a field that was both edited and saved later. When in doubt, it keeps the saved value. */
function mergeFieldValues(baseValue: unknown, editedValue: unknown, savedValue: unknown): unknown {
  if (typeof editedValue === "string") return editedValue
  if (!isRowList(baseValue) || !isRowList(editedValue) || !isRowList(savedValue)) return savedValue

  const hasSameBaseRows = isEquivalent(savedValue.slice(0, baseValue.length), baseValue)
  // A row that the draft adds can be the same payment as one that was saved.
  const hasAddedRows = editedValue.length > baseValue.length
  if (!hasSameBaseRows || hasAddedRows) return savedValue
  return [...editedValue, ...savedValue.slice(baseValue.length)]
}

export interface RestoredValues<Values extends FormValues> {
  values: Values
  /** An edited field was also saved later, so the user has to check the merged value. */
  hasConflicts: boolean
}

/**
 * Applies a draft to a form's saved values. What was saved after the draft was started is kept, so an
 * old draft cannot undo a payment that was recorded from the list.
 */
export function restoreDraftValues<Values extends FormValues>(
  savedValues: Values,
  { recordId, baseValues, editedValues }: Draft,
): RestoredValues<Values> {
  const edits = pickChangedValues(baseValues, editedValues)
  const laterValues =
    recordId === null ? {} : pickChangedValues(baseValues, savedValues, isEquivalent)
  const conflictingFieldNames = Object.keys(edits).filter(
    (fieldName) =>
      fieldName in laterValues && !isEquivalent(edits[fieldName], laterValues[fieldName]),
  )
  const mergedValues = Object.fromEntries(
    conflictingFieldNames.map((fieldName) => [
      fieldName,
      mergeFieldValues(baseValues[fieldName], edits[fieldName], laterValues[fieldName]),
    ]),
  )
  return {
    values: { ...savedValues, ...editedValues, ...laterValues, ...mergedValues },
    hasConflicts: conflictingFieldNames.length > 0,
  }
}
