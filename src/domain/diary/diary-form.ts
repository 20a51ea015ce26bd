import { z } from "zod"

import { getDecimalSeparator, parseHundredths } from "@/domain/amount-input"
import type { DiaryAttendanceInput, DiaryEntryInput } from "@/domain/entities/diary-entry"
import {
  createOptionalField,
  createRequiredLongTextField,
  optionalIdField,
  optionalLongTextField,
  optionalNameField,
  requiredDateField,
  type FieldSchema,
} from "@/domain/form-fields"

const MAX_ABSOLUTE_TEMPERATURE_C = 60

export type AttendanceFormValues = { companyId: string; companyName: string; workerCount: string }

export type DiaryFormValues = {
  date: string
  author: string
  weather: string
  temperatureC: string
  /** Empty means the sum of `attendances`. */
  workers: string
  attendances: AttendanceFormValues[]
  workDone: string
  incidents: string
}

export type DiaryFormOutput = Omit<DiaryEntryInput, "projectId">

/** Text that is not a number counts as 0. */
export function sumWorkerCounts(attendances: { workerCount: number | string }[]): number {
  return attendances.reduce((sum, { workerCount }) => sum + (Number(workerCount) || 0), 0)
}

function buildAttendanceValues({
  companyId,
  companyName,
  workerCount,
}: DiaryAttendanceInput): AttendanceFormValues {
  return { companyId: companyId ?? "", companyName, workerCount: String(workerCount) }
}

export function buildNewDiaryFormValues(date: string, author: string): DiaryFormValues {
  return {
    date,
    author,
    weather: "",
    temperatureC: "",
    workers: "",
    attendances: [],
    workDone: "",
    incidents: "",
  }
}

export function buildDiaryFormValues(entry: DiaryFormOutput, locale: string): DiaryFormValues {
  const { workers, attendances } = entry
  const isSumOfAttendances = attendances.length > 0 && workers === sumWorkerCounts(attendances)
  return {
    date: entry.date,
    author: entry.author ?? "",
    weather: entry.weather ?? "",
    temperatureC: String(entry.temperatureC ?? "").replace(".", getDecimalSeparator(locale)),
    workers: isSumOfAttendances ? "" : String(workers ?? ""),
    attendances: attendances.map(buildAttendanceValues),
    workDone: entry.workDone,
    incidents: entry.incidents ?? "",
  }
}

/** Fills the empty author, workers and work done. Weather and incidents belong to their own day. */
export function copyLastEntryValues(
  values: DiaryFormValues,
  lastValues: DiaryFormValues,
): DiaryFormValues {
  const hasWorkers = values.workers !== "" || values.attendances.length > 0
  return {
    ...values,
    author: values.author || lastValues.author,
    workers: hasWorkers ? values.workers : lastValues.workers,
    attendances: hasWorkers ? values.attendances : lastValues.attendances,
    workDone: values.workDone || lastValues.workDone,
  }
}

function createTemperatureField(locale: string): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseHundredths(text.replace(/°\s*C?$/i, ""), locale)
    if (result.success && Math.abs(result.hundredths) <= MAX_ABSOLUTE_TEMPERATURE_C * 100) {
      return result.hundredths / 100
    }
    context.addIssue("diary.errors.temperatureRange")
    return z.NEVER
  })
}

const workerCountField = z
  .string()
  .trim()
  .regex(/^\d{1,4}$/, { error: "diary.errors.workerCount", abort: true })
  .transform(Number)

export function createDiaryFormSchema(locale: string): z.ZodType<DiaryFormOutput, DiaryFormValues> {
  return z
    .object({
      date: requiredDateField,
      author: optionalNameField,
      weather: optionalNameField,
      temperatureC: createOptionalField(createTemperatureField(locale)),
      workers: createOptionalField(workerCountField),
      attendances: z.array(
        z.object({
          companyId: optionalIdField,
          companyName: z.string(),
          workerCount: workerCountField,
        }),
      ),
      workDone: createRequiredLongTextField("diary.errors.workDoneRequired"),
      incidents: optionalLongTextField,
    })
    .refine(
      ({ workers, attendances }) => workers === null || workers >= sumWorkerCounts(attendances),
      {
        path: ["workers"],
        error: "diary.errors.workersBelowSum",
      },
    )
    .transform((entry) => {
      const attendanceSum = entry.attendances.length > 0 ? sumWorkerCounts(entry.attendances) : null
      return { ...entry, workers: entry.workers ?? attendanceSum }
    })
}
