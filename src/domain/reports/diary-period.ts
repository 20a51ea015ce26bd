import { z } from "zod"

import { requiredDateField } from "@/domain/form-fields"

/** Both dates are inclusive. */
export const diaryPeriodSchema = z
  .object({ startDate: requiredDateField, endDate: requiredDateField })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ["endDate"],
    error: "reports.errors.endBeforeStart",
  })
export type DiaryPeriod = z.infer<typeof diaryPeriodSchema>
