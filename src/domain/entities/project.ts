import { z } from "zod"

import { CURRENCIES } from "@/domain/currency"
import {
  calendarDateSchema,
  countSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
  vatBpSchema,
} from "@/domain/entities/column-schemas"

export const PROJECT_STATUSES = ["planning", "active", "paused", "completed"] as const
export type ProjectStatus = (typeof PROJECT_STATUSES)[number]

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  client: nameSchema.nullable(),
  siteAddress: longTextSchema.nullable(),
  startDate: calendarDateSchema.nullable(),
  plannedEndDate: calendarDateSchema.nullable(),
  status: z.enum(PROJECT_STATUSES),
  defaultVatBp: vatBpSchema,
  currency: z.enum(CURRENCIES),
  /** The highest defect number ever assigned, so that a deleted defect's number is not reused. */
  lastDefectNumber: countSchema,
  createdAt: instantSchema,
  /** The last write to the project or to any of its records. */
  updatedAt: instantSchema,
})
export type Project = z.infer<typeof projectSchema>

export type ProjectInput = Omit<Project, "id" | "lastDefectNumber" | "createdAt" | "updatedAt">
