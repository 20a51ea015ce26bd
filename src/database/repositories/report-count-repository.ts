import { and, between, count, countDistinct, eq } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { listOptionRows, type OptionRequest } from "@/database/option-rows"
import {
  buildDefectCondition,
  type DefectSelection,
} from "@/database/repositories/defect-conditions"
import { companies } from "@/database/schema/companies"
import { defects } from "@/database/schema/defects"
import { diaryEntries } from "@/database/schema/diary"
import type { DiaryPeriod } from "@/domain/reports/diary-period"

export interface CompanyDefectCount {
  id: string
  name: string
  defectCount: number
}

/** Returns the companies that have a selected defect, by name. */
export function listCompanyDefectCounts(
  executor: Executor,
  selection: DefectSelection,
  request: OptionRequest,
): Promise<CompanyDefectCount[]> {
  return listOptionRows(request, {
    id: companies.id,
    searchTextColumns: [companies.nameSearchText],
    selectRows: (condition, limit) =>
      executor
        .select({ id: companies.id, name: companies.name, defectCount: count() })
        .from(defects)
        .innerJoin(companies, eq(companies.id, defects.companyId))
        .where(and(buildDefectCondition(selection), condition))
        .groupBy(companies.id)
        .orderBy(companies.nameSearchText)
        .limit(limit),
  })
}

export async function countDefectCompanies(
  executor: Executor,
  selection: DefectSelection,
): Promise<number> {
  const [row] = await executor
    .select({ companyCount: countDistinct(defects.companyId) })
    .from(defects)
    .where(buildDefectCondition(selection))
  return row?.companyCount ?? 0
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
