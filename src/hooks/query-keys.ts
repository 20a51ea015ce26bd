import type { CompanySummary } from "@/database/repositories/company-list-repository"
import type {
  DefectOverview,
  DefectSuggestions,
} from "@/database/repositories/defect-list-repository"
import type { DrawingSummary, PinListItem } from "@/database/repositories/defect-pin-repository"
import type { InvoiceWithRelations } from "@/database/repositories/invoice-lookup-repository"
import type {
  ProjectSummary,
  RecordCount,
} from "@/database/repositories/project-summary-repository"
import type {
  PhaseListItem,
  ScheduleSummary,
} from "@/database/repositories/schedule-list-repository"
import type { ProjectStorage } from "@/database/repositories/storage-repository"
import type { EnrollmentLevel } from "@/device/authenticator"
import type { DefectDetails } from "@/domain/defects/defect-details"
import type { DiaryFormValues } from "@/domain/diary/diary-form"
import type { PhotoDetails } from "@/domain/documents/attachment-details"
import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import type { Attachment } from "@/domain/entities/attachment"
import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import type { FormValues } from "@/domain/entities/draft"
import type { Project } from "@/domain/entities/project"
import type { Settings } from "@/domain/entities/settings"
import type { Trade } from "@/domain/entities/trade"
import type { TradeBudgetUsage } from "@/domain/finances/budget"
import type { SeriesInvoice } from "@/domain/finances/cumulative-billing"
import type { InvoiceFormContext } from "@/domain/finances/invoice-form-schema"
import type { MonthlySpending } from "@/domain/finances/monthly-spending"
import type { ProjectTotals } from "@/domain/finances/project-totals"
import type { StoredDocument } from "@/hooks/documents/use-document-queries"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import type { NoticeCounts } from "@/hooks/reports/use-report-queries"
import type { PhaseWindow } from "@/hooks/schedule/use-schedule-queries"
import type { SearchResponse } from "@/hooks/search/use-search-query"
import type { ListExtent } from "@/hooks/use-paged-rows"
import type { DataFile } from "@/services/recovery/data-files"

/**
 * The name and data type of every query. `useDatabaseQuery` rejects an unknown name, and a known name
 * whose query function returns another type.
 */
export interface QueryDataByName {
  companySummary: CompanySummary | null
  defectDetails: DefectDetails | null
  defectOverview: DefectOverview
  defectSuggestions: DefectSuggestions
  diaryEntry: DiaryEntryDetails | null
  diaryEntryCount: number
  draftAttachments: Attachment[]
  drawing: DrawingWithImage | null
  drawingPins: PinListItem[]
  drawings: DrawingWithImage[]
  drawingSummaries: DrawingSummary[]
  duplicateInvoiceDate: string | null
  enrollmentLevel: EnrollmentLevel
  financeTotals: ProjectTotals
  formSession: FormSession<FormValues>
  invoice: InvoiceWithRelations | null
  invoiceFormContext: InvoiceFormContext
  lastDiaryEntry: DiaryEntryDetails | null
  lastDiaryEntryValues: DiaryFormValues | null
  listExtent: ListExtent
  listPage: unknown[]
  markupDraftPhotoId: string | null
  monthlySpending: MonthlySpending[]
  noticeCounts: NoticeCounts
  optionRows: unknown[]
  outdatedInvoices: SeriesInvoice[]
  ownerAttachments: Attachment[]
  phaseWindow: PhaseWindow
  project: Project
  projectList: Project[]
  projectName: string | null
  projectRecordCounts: RecordCount[]
  projectStorage: ProjectStorage[]
  projectSummaries: ProjectSummary[]
  quarantinedFiles: DataFile[]
  scheduleSummary: ScheduleSummary | null
  search: SearchResponse | null
  selectedPhotos: PhotoDetails[]
  settings: Settings
  storedDocument: StoredDocument | null
  tradeBudgetUsages: TradeBudgetUsage[]
  trades: Trade[]
  upcomingPhases: PhaseListItem[]
}

export type QueryName = keyof QueryDataByName

/** A query's name, followed by every parameter that its result depends on. */
export type QueryKey<Name extends QueryName = QueryName> = readonly [Name, ...unknown[]]

type ListName =
  | "companyDefectCounts"
  | "companyRows"
  | "contactRows"
  | "creditableInvoiceRows"
  | "deadlineRows"
  | "defectRows"
  | "diaryRows"
  | "documentRows"
  | "financeRows"
  | "phaseRows"

/** Identifies a paged list and its filter within a `listExtent`, `listPage` or `optionRows` key. */
export type ListKey = readonly [ListName, ...unknown[]]

type RegisteredQueryKey = QueryKey

declare module "@tanstack/react-query" {
  interface Register {
    queryKey: RegisteredQueryKey
  }
}
