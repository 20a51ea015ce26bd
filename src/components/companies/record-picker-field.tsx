import { type ReactElement, useEffect, useEffectEvent } from "react"
import { type FieldValues, useController } from "react-hook-form"

import {
  type CreateOptionRequest,
  PickerField,
  type PickerFieldProps,
} from "@/components/form/picker-field"
import type { Transaction } from "@/database/database"
import { useProjectMutation } from "@/hooks/use-service-mutation"

export interface RecordPickerFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  PickerFieldProps<TValues, TOutput>,
  "onCreate" | "isClearable"
> {
  projectId: string
  /** False while the query behind `options` is loading, refetching or failed. */
  areOptionsCurrent: boolean
  canCreate?: boolean
  /** Returns the id of the new record. */
  createRecord: (transaction: Transaction, name: string) => Promise<string>
}

/** Picks or creates one of a project's records. The value is the record's id. */
export function RecordPickerField<TValues extends FieldValues, TOutput>({
  projectId,
  areOptionsCurrent,
  canCreate = true,
  createRecord,
  ...props
}: RecordPickerFieldProps<TValues, TOutput>): ReactElement {
  const { field } = useController({ control: props.control, name: props.name })
  const createMutation = useProjectMutation(
    projectId,
    (transaction, { name }: CreateOptionRequest) => createRecord(transaction, name),
    { onSuccess: (recordId, { onCreated }) => onCreated(recordId) },
  )

  // A restored draft can name a record that was deleted since, which would fail the foreign key.
  const clearDeletedReference = useEffectEvent(() => {
    const isDeleted = !props.options.some((option) => option.value === field.value)
    if (field.value !== "" && isDeleted) field.onChange("")
  })
  useEffect(() => {
    if (areOptionsCurrent) clearDeletedReference()
  }, [areOptionsCurrent])

  return (
    <PickerField isClearable onCreate={canCreate ? createMutation.mutate : undefined} {...props} />
  )
}
