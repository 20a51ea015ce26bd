import { and, between, count, eq } from "drizzle-orm"

import type { Executor } from "@/database/database"
import {
  buildDefectCondition,
  type DefectSelection,
} from "@/database/repositories/defect-conditions"
import { companies } from "@/database/schema/companies"
import { defects } from "@/database/schema/defects"
import { diaryEntries } from "@/database/schema/diary"
import type { DiaryPeriod } from "@/domain/reports/diary-period"

export interface CompanyDefectCount {
  companyId: string
  companyName: string
  defectCount: number
}

/** Returns the companies that have a selected defect, by name. */
export async function listCompanyDefectCounts(
  executor: Executor,
  selection: DefectSelection,
): Promise<CompanyDefectCount[]> {
  return executor
    .select({ companyId: companies.id, companyName: companies.name, defectCount: count() })
    .from(defects)
    .innerJoin(companies, eq(companies.id, defects.companyId))
    .where(buildDefectCondition(selection))
    .groupBy(companies.id)
    .orderBy(companies.nameSearchText)
}

export async function countDiaryEntries(
  executor: Executor,
  projectId: string,
  { startDate, endDate }: DiaryPeriod,
): Promise<number> {
  return executor.$count(
    diaryEntries,
    and(eq(diaryEntries.projectId, projectId), between(diaryEntries.date, startDate, endDate)),
  )
}
