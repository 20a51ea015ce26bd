import { z } from "zod"

import {
  amountCentsSchema,
  calendarDateSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  vatAdjustmentCentsSchema,
  vatBpSchema,
} from "@/domain/entities/column-schemas"

export const COST_CATEGORIES = ["additional", "misc"] as const
export type CostCategory = (typeof COST_CATEGORIES)[number]

export const costItemSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  tradeId: idSchema.nullable(),
  title: nameSchema,
  category: z.enum(COST_CATEGORIES),
  netCents: amountCentsSchema,
  vatBp: vatBpSchema,
  vatAdjustmentCents: vatAdjustmentCentsSchema,
  date: calendarDateSchema,
  note: longTextSchema.nullable(),
  createdAt: instantSchema,
})
export type CostItem = z.infer<typeof costItemSchema>

export type CostItemInput = Omit<CostItem, "id" | "createdAt">
