import { z } from "zod"

import { idSchema, longTextSchema, nameSchema } from "@/domain/entities/column-schemas"

export const companySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: nameSchema,
  tradeId: idSchema.nullable(),
  address: longTextSchema.nullable(),
  note: longTextSchema.nullable(),
})
export type Company = z.infer<typeof companySchema>

export const contactSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: nameSchema,
  role: nameSchema.nullable(),
  phone: nameSchema.nullable(),
  email: nameSchema.nullable(),
})
export type Contact = z.infer<typeof contactSchema>
