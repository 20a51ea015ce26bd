import { z } from "zod"

import type { FieldSchema } from "@/domain/form-fields"

export interface FieldIssue {
  fieldName: string
  errorKey: string
}

/**
 * Parses a form's fields one at a time and collects their errors. An invalid field does not stop the
 * others, so the figures that a form shows while typing come from the code that also saves it.
 */
export class FieldReader {
  readonly locale: string
  readonly issues: FieldIssue[] = []

  constructor(locale: string) {
    this.locale = locale
  }

  /** Returns null for an invalid `text`. */
  readField<Output>(fieldName: string, text: string, schema: FieldSchema<Output>): Output | null {
    const result = schema.safeParse(text)
    if (result.success) return result.data
    for (const issue of result.error.issues) this.addIssue(fieldName, issue.message)
    return null
  }

  addIssue(fieldName: string, errorKey: string): void {
    this.issues.push({ fieldName, errorKey })
  }
}

/** Returns a schema that fails with the issues that `readValues` leaves in its reader. */
export function createReaderSchema<Values, Output>(
  locale: string,
  readValues: (values: Values, reader: FieldReader) => Output | Promise<Output>,
): z.ZodType<Output, Values> {
  return z.custom<Values>().transform(async (values, context) => {
    const reader = new FieldReader(locale)
    const output = await readValues(values, reader)
    for (const { fieldName, errorKey } of reader.issues) {
      context.addIssue({ code: "custom", path: fieldName.split("."), message: errorKey })
    }
    return output
  })
}
