import { z } from "zod"

import { markupShapeSchema } from "@/domain/entities/markup"

export const markupFormSchema = z.object({ markup: z.array(markupShapeSchema) })
export type MarkupFormValues = z.infer<typeof markupFormSchema>
