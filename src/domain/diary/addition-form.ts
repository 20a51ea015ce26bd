import { z } from "zod"

import { createRequiredLongTextField, optionalNameField } from "@/domain/form-fields"

export const additionFormSchema = z.object({
  text: createRequiredLongTextField("diary.errors.additionRequired"),
  author: optionalNameField,
})
export type AdditionFormValues = z.input<typeof additionFormSchema>
