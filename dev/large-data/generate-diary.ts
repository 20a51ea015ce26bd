import type { ProjectRecords } from "@/domain/archive/project-records"
import type { Company } from "@/domain/entities/company"

import {
  generateLocation,
  generateRows,
  type GeneratorContext,
  getMorningInstant,
  getRowDate,
  SURNAMES,
  TRADE_NAMES,
} from "./generator-context"

export function generateDiary(
  context: GeneratorContext,
  companies: Company[],
): Pick<ProjectRecords, "diaryEntries" | "diaryAttendances" | "diaryAdditions"> {
  const { projectId, recordCount, createUuid, getInteger, pickItem } = context

  function generateSentence(): string {
    const progress = pickItem(["started", "continued", "finished", "inspected"])
    return `${generateLocation(context)}: ${pickItem(TRADE_NAMES)} ${progress}.`
  }

  const diaryEntries = generateRows(recordCount, (rowIndex) => {
    const date = getRowDate(context, rowIndex)
    return {
      id: createUuid(),
      projectId,
      date,
      author: pickItem(SURNAMES),
      weather: pickItem(["Sunny", "Cloudy", "Rain"]),
      temperatureC: getInteger(-5, 30),
      workers: getInteger(1, 25),
      workDone: generateRows(getInteger(1, 4), generateSentence).join(" "),
      incidents: pickItem([null, null, null, "Delivery arrived late.", "Crane stopped for wind."]),
      signature: null,
      signerName: null,
      signedAt: null,
      createdAt: getMorningInstant(date),
    }
  })
  const diaryAttendances = diaryEntries.map((entry) => {
    const company = pickItem(companies)
    return {
      id: createUuid(),
      diaryEntryId: entry.id,
      sortIndex: 0,
      companyId: company.id,
      companyName: company.name,
      workerCount: entry.workers,
    }
  })
  return { diaryEntries, diaryAttendances, diaryAdditions: [] }
}
