import type { DefectDetails } from "@/domain/defects/defect-details"
import type { Attachment } from "@/domain/entities/attachment"
import type { Company, Contact } from "@/domain/entities/company"
import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import type { SchedulePhase } from "@/domain/entities/schedule-phase"
import type { TradeBudgetUsage } from "@/domain/finances/budget"
import type { MonthlySpending } from "@/domain/finances/monthly-spending"
import type { ProjectTotals } from "@/domain/finances/project-totals"
import type { FinanceRecords } from "@/domain/reports/finance-records"

/** iOS builds the whole PDF in memory, so each list in the report has a limit. */
export const MAX_LISTED_RECORD_COUNT = 1000

export interface PhaseRecord extends SchedulePhase {
  tradeName: string | null
  companyName: string | null
}

export interface CompanyRecord extends Company {
  tradeName: string | null
  contacts: Contact[]
}

export interface ProjectReportData extends FinanceRecords {
  totals: ProjectTotals
  budgetUsages: TradeBudgetUsage[]
  monthlySpending: MonthlySpending[]
  defects: DefectDetails[]
  diaryEntries: DiaryEntryDetails[]
  phases: PhaseRecord[]
  companies: CompanyRecord[]
  /** The photos that belong to no record. */
  standalonePhotos: Attachment[]
}

/** Returns the records that the report lists: the last ones, which are the most recent. */
export function selectListedRecords<Row>(records: Row[]): Row[] {
  return records.slice(-MAX_LISTED_RECORD_COUNT)
}

/** Returns the defect's own photos, then its repair photos. */
export function listAllDefectPhotos({ photos, history }: DefectDetails): Attachment[] {
  return [...photos, ...history.flatMap((entry) => entry.photos)]
}
