import { z } from "zod"

import type { Attachment } from "@/domain/entities/attachment"
import {
  calendarDateSchema,
  countSchema,
  fractionPointSchema,
  idSchema,
  instantSchema,
  longTextSchema,
  nameSchema,
} from "@/domain/entities/column-schemas"

/** One list of points per stroke. */
export const signatureSchema = z.array(z.array(fractionPointSchema).min(1)).min(1)
export type Signature = z.infer<typeof signatureSchema>

export const diaryEntrySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  date: calendarDateSchema,
  author: nameSchema.nullable(),
  weather: nameSchema.nullable(),
  temperatureC: z.number().nullable(),
  workers: countSchema.nullable(),
  workDone: longTextSchema,
  incidents: longTextSchema.nullable(),
  signature: signatureSchema.nullable(),
  signerName: nameSchema.nullable(),
  signedAt: instantSchema.nullable(),
  createdAt: instantSchema,
})
export type DiaryEntry = z.infer<typeof diaryEntrySchema>

/** The workers that one company had on site on the entry's day. */
export const diaryAttendanceSchema = z.object({
  id: idSchema,
  diaryEntryId: idSchema,
  sortIndex: countSchema,
  companyId: idSchema.nullable(),
  /** A copy, so that renaming or deleting the company does not alter the entry. */
  companyName: nameSchema,
  workerCount: countSchema,
})
export type DiaryAttendance = z.infer<typeof diaryAttendanceSchema>

/** A dated correction to a signed entry. */
export const diaryAdditionSchema = z.object({
  id: idSchema,
  diaryEntryId: idSchema,
  sortIndex: countSchema,
  author: nameSchema.nullable(),
  text: longTextSchema,
  createdAt: instantSchema,
})
export type DiaryAddition = z.infer<typeof diaryAdditionSchema>

/** An entry with its child rows, each in the order of addition. */
export interface DiaryEntryDetails extends DiaryEntry {
  attendances: DiaryAttendance[]
  additions: DiaryAddition[]
  attachments: Attachment[]
}

export type DiaryAttendanceInput = Pick<
  DiaryAttendance,
  "companyId" | "companyName" | "workerCount"
>

export interface DiaryEntryInput extends Omit<
  DiaryEntry,
  "id" | "signature" | "signerName" | "signedAt" | "createdAt"
> {
  attendances: DiaryAttendanceInput[]
}

export type SignatureInput = { signerName: string; signature: Signature }

export type DiaryAdditionInput = Pick<DiaryAddition, "author" | "text">
