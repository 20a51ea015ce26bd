import type { ExportedRecords } from "@/domain/archive/project-records"
import { addCalendarDays } from "@/domain/calendar-date"
import type { Project } from "@/domain/entities/project"

import { generateCompanies } from "./generate-companies"
import { generateDefects } from "./generate-defects"
import { generateDiary } from "./generate-diary"
import { generateFinances } from "./generate-finances"
import { generateSchedulePhases } from "./generate-schedule"
import {
  createGeneratorContext,
  type GeneratorContext,
  type GeneratorOptions,
  getMorningInstant,
  PROJECT_AGE_DAYS,
} from "./generator-context"

function generateProject({ projectId, seed, recordCount, today }: GeneratorContext): Project {
  const startDate = addCalendarDays(today, -PROJECT_AGE_DAYS)
  return {
    id: projectId,
    name: `Harbour quarter, block ${seed}`,
    client: "Lindenau Housing Association",
    siteAddress: `Hafenstraße ${seed}, Lindenau`,
    startDate,
    plannedEndDate: null,
    status: "active",
    defaultVatBp: 1900,
    currency: "EUR",
    lastDefectNumber: recordCount,
    createdAt: getMorningInstant(startDate),
    updatedAt: getMorningInstant(today),
  }
}

/** Generates a project without files, for `insertProjectRecords`. Runs in Node and in a browser. */
export function generateProjectRecords(options: GeneratorOptions): ExportedRecords {
  const context = createGeneratorContext(options)
  const { trades, companies, contacts } = generateCompanies(context)
  return {
    project: generateProject(context),
    trades,
    companies,
    contacts,
    ...generateFinances(context, companies),
    ...generateDefects(context, companies),
    ...generateDiary(context, companies),
    schedulePhases: generateSchedulePhases(context, companies),
    attachments: [],
    drawings: [],
    defectPins: [],
  }
}
