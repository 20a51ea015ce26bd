import { z } from "zod"

import {
  calendarDateSchema,
  countSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
} from "@/domain/entities/column-schemas"

export const DEFECT_STATUSES = ["open", "in_progress", "fixed", "accepted"] as const
export type DefectStatus = (typeof DEFECT_STATUSES)[number]

export const OPEN_DEFECT_STATUSES: readonly DefectStatus[] = ["open", "in_progress"]

export const defectSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  number: z.int().min(1),
  title: nameSchema,
  description: longTextSchema.nullable(),
  location: nameSchema.nullable(),
  tradeId: idSchema.nullable(),
  companyId: idSchema.nullable(),
  contactId: idSchema.nullable(),
  deadline: calendarDateSchema.nullable(),
  status: z.enum(DEFECT_STATUSES),
  createdAt: instantSchema,
})
export type Defect = z.infer<typeof defectSchema>
export type DefectInput = Omit<Defect, "id" | "number" | "status" | "createdAt">

export function formatDefectNumber(number: number): string {
  return `#${number}`
}

export const DEFECT_EVENT_KINDS = [
  "status",
  "deadline",
  "company",
  "comment",
  "photo",
  "notice",
] as const
export type DefectEventKind = (typeof DEFECT_EVENT_KINDS)[number]

export const defectEventSchema = z.object({
  id: idSchema,
  defectId: idSchema,
  /** Orders the history, because `at` is not monotonic when the system time changes. */
  sortIndex: countSchema,
  kind: z.enum(DEFECT_EVENT_KINDS),
  fromStatus: z.enum(DEFECT_STATUSES).nullable(),
  toStatus: z.enum(DEFECT_STATUSES),
  /** The deadline or company name before and after the event. */
  fromValue: nameSchema.nullable(),
  toValue: nameSchema.nullable(),
  comment: longTextSchema.nullable(),
  at: instantSchema,
})
export type DefectEvent = z.infer<typeof defectEventSchema>
