import type { Attachment } from "@/domain/entities/attachment"
import type { Draft, DraftIdentity, FormValues } from "@/domain/entities/draft"

export function buildDraftKey({ formName, projectId, recordId }: DraftIdentity): string {
  return [formName, projectId ?? "", recordId ?? ""].join(":")
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second)
}

function replaceDecimalComma(_key: string, value: unknown): unknown {
  return typeof value === "string" ? value.replace(/^(-?\d+),(\d+)$/, "$1.$2") : value
}

/** Treats "500,00" like "500.00", because a change of language reformats every saved number. */
function isEquivalent(first: unknown, second: unknown): boolean {
  return JSON.stringify(first, replaceDecimalComma) === JSON.stringify(second, replaceDecimalComma)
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

/** Merges a field that was both edited and saved later. Returns undefined when the two conflict. */
function mergeFieldValues(baseValue: unknown, editedValue: unknown, savedValue: unknown): unknown {
  if (typeof editedValue === "string" || isEquivalent(editedValue, savedValue)) return editedValue
  if (!isRowList(baseValue) || !isRowList(editedValue) || !isRowList(savedValue)) return undefined

  const hasSameBaseRows = isEquivalent(savedValue.slice(0, baseValue.length), baseValue)
  // A row that the draft adds can be the same payment as one that was saved.
  const hasAddedRows = editedValue.length > baseValue.length
  if (!hasSameBaseRows || hasAddedRows) return undefined
  return [...editedValue, ...savedValue.slice(baseValue.length)]
}

export interface RestoredValues<Values extends FormValues> {
  values: Values
  /** An edit was left out, because it conflicts with a value that was saved later. */
  hasOmittedEdits: boolean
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
  let hasOmittedEdits = false
  for (const fieldName of Object.keys(edits)) {
    if (!(fieldName in laterValues)) continue
    const mergedValue = mergeFieldValues(
      baseValues[fieldName],
      edits[fieldName],
      laterValues[fieldName],
    )
    if (mergedValue === undefined) hasOmittedEdits = true
    else laterValues[fieldName] = mergedValue
  }
  return { values: { ...savedValues, ...editedValues, ...laterValues }, hasOmittedEdits }
}
