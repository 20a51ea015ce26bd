import { z } from "zod"

import { calendarDateSchema, idSchema, nameSchema } from "@/domain/entities/column-schemas"

export const schedulePhaseSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: nameSchema,
  tradeId: idSchema.nullable(),
  companyId: idSchema.nullable(),
  start: calendarDateSchema,
  end: calendarDateSchema,
  percentDone: z.int().min(0).max(100),
  milestone: z.boolean(),
})
export type SchedulePhase = z.infer<typeof schedulePhaseSchema>
