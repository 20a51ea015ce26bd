import { setHours } from "date-fns/setHours"

import type { Transaction } from "@/database/database"
import { addCalendarDays, getCalendarDate, parseCalendarDate } from "@/domain/calendar-date"
import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import type { Language } from "@/domain/entities/settings"
import { addPhoto } from "@/services/attachments/add-attachment"
import type { ServiceContext } from "@/services/service-context"

import { writeTemporaryBlob } from "../browser/adapters/browser-file-store"

// In the sample data, a `day` is a number of days after today, so past days are negative.

export const SITE_MANAGER_NAME = "Katrin Vogel"
export const SAMPLE_VAT_BP = 1900

const RECORD_HOUR = 14

export type LocalizedText = Record<Language, string>

export interface SampleContext extends ServiceContext {
  language: Language
  projectId: string
}

export function getSampleDate({ adapters }: ServiceContext, day: number): string {
  return addCalendarDays(getCalendarDate(adapters.clock.getCurrentTime()), day)
}

function getSampleInstant(context: ServiceContext, day: number): string {
  return setHours(parseCalendarDate(getSampleDate(context, day)), RECORD_HOUR).toISOString()
}

/** Runs a transaction whose timestamps lie on `day`. */
export function runBackdatedTransaction<Result>(
  context: ServiceContext,
  day: number,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const startedAt = getSampleInstant(context, day)
  return context.database.runTransaction((transaction) => callback({ ...transaction, startedAt }))
}

export async function addSamplePhoto(
  context: SampleContext,
  owner: Pick<AttachmentTarget, "ownerType" | "ownerId" | "kind">,
  day: number,
  image: Blob,
): Promise<Attachment> {
  const target = { ...owner, projectId: context.projectId, draftKey: null }
  return addPhoto(context, target, {
    uri: await writeTemporaryBlob(image),
    takenAt: getSampleInstant(context, day),
  })
}
