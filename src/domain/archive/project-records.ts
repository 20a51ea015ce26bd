import { z } from "zod"

import { attachmentSchema } from "@/domain/entities/attachment"
import { calendarDateSchema } from "@/domain/entities/column-schemas"
import { companySchema, contactSchema } from "@/domain/entities/company"
import { costItemSchema } from "@/domain/entities/cost-item"
import { defectEventSchema, defectSchema } from "@/domain/entities/defect"
import {
  diaryAdditionSchema,
  diaryAttendanceSchema,
  diaryEntrySchema,
} from "@/domain/entities/diary-entry"
import { defectPinSchema, drawingSchema } from "@/domain/entities/drawing"
import { invoiceSchema, invoiceVatLineSchema, paymentSchema } from "@/domain/entities/invoice"
import { projectSchema } from "@/domain/entities/project"
import { schedulePhaseSchema } from "@/domain/entities/schedule-phase"
import { tradeSchema } from "@/domain/entities/trade"

/** A project with every saved child row, as an import reads them. */
export const projectRecordsSchema = z.object({
  project: projectSchema,
  trades: z.array(tradeSchema),
  companies: z.array(companySchema),
  contacts: z.array(contactSchema),
  invoices: z.array(invoiceSchema),
  invoiceVatLines: z.array(invoiceVatLineSchema),
  payments: z.array(paymentSchema),
  costItems: z.array(costItemSchema),
  defects: z.array(defectSchema),
  defectEvents: z.array(defectEventSchema),
  diaryEntries: z.array(diaryEntrySchema),
  diaryAttendances: z.array(diaryAttendanceSchema),
  diaryAdditions: z.array(diaryAdditionSchema),
  schedulePhases: z.array(schedulePhaseSchema),
  attachments: z.array(attachmentSchema),
  drawings: z.array(drawingSchema),
  defectPins: z.array(defectPinSchema),
})
export type ProjectRecords = z.infer<typeof projectRecordsSchema>

export function countRows({ project, ...collections }: ProjectRecords): number {
  return Object.values(collections).reduce((rowCount, rows) => rowCount + rows.length, 1)
}

/** An export adds derived amounts for other readers. An import discards and recomputes them. */
export const exportedRecordsSchema = projectRecordsSchema.extend({
  invoices: z.array(
    invoiceSchema.extend({
      totalNetCents: z.int(),
      grossCents: z.int(),
      discountCents: z.int(),
      retainedCents: z.int(),
      paidDate: calendarDateSchema.nullable(),
      paidCents: z.int(),
      openCents: z.int(),
      overpaidCents: z.int(),
    }),
  ),
  costItems: z.array(costItemSchema.extend({ grossCents: z.int() })),
})
export type ExportedRecords = z.infer<typeof exportedRecordsSchema>
