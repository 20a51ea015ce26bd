import { z } from "zod"

import { amountCentsSchema, idSchema, nameSchema } from "@/domain/entities/column-schemas"

export const tradeSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: nameSchema,
  /** A gross amount. */
  budgetCents: amountCentsSchema.nullable(),
})
export type Trade = z.infer<typeof tradeSchema>
