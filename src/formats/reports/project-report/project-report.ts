import { selectListedRecords, type ProjectReportData } from "@/domain/reports/project-report-data"
import { renderDocument } from "@/formats/pdf/render-document"
import { createChapter, createSection, type Section } from "@/formats/pdf/sections"
import { CAPTION_STYLE, createText, type Fact } from "@/formats/pdf/text-blocks"
import { createDiaryEntrySection } from "@/formats/reports/diary-entry-section"
import { createDrawingChapter } from "@/formats/reports/drawing-figures"
import { createPhotoGallery } from "@/formats/reports/photo-gallery"
import { createCompanyChapter } from "@/formats/reports/project-report/company-chapter"
import { createDefectChapter } from "@/formats/reports/project-report/defect-chapter"
import {
  createBudgetSections,
  createSpendingSections,
  createTotalsSection,
} from "@/formats/reports/project-report/finance-summary"
import {
  createCostItemSections,
  createInvoiceSections,
} from "@/formats/reports/project-report/finance-tables"
import { createScheduleChapter } from "@/formats/reports/project-report/schedule-chapter"
import { describeTruncation } from "@/formats/reports/project-report/truncation-note"
import type { ReportContext } from "@/formats/reports/report-context"
import { createTitleSection } from "@/formats/reports/title-section"

function listProgressFacts({ t, formatters, project }: ReportContext): Fact[] {
  const { status, startDate, plannedEndDate } = project
  return [
    { label: t("projects.fields.status"), value: t(`projects.statuses.${status}`) },
    { label: t("projects.fields.startDate"), value: startDate && formatters.formatDate(startDate) },
    {
      label: t("projects.fields.plannedEndDate"),
      value: plannedEndDate && formatters.formatDate(plannedEndDate),
    },
  ]
}

function createFinanceChapter(context: ReportContext, data: ProjectReportData): Section[] {
  return createChapter(context.t("projects.tabs.finances"), null, [
    createTotalsSection(context, data.totals),
    ...createBudgetSections(context, data.budgetUsages),
    ...createSpendingSections(context, data.monthlySpending),
    ...createInvoiceSections(context, data.invoices),
    ...createCostItemSections(context, data.costItems),
  ])
}

function createDiaryChapter(context: ReportContext, data: ProjectReportData): Section[] {
  return createChapter(
    context.t("reports.diary.title"),
    describeTruncation(context, data.diaryEntries),
    selectListedRecords(data.diaryEntries).map((entry) => createDiaryEntrySection(context, entry)),
  )
}

function createPhotoChapter(context: ReportContext, data: ProjectReportData): Section[] {
  if (data.standalonePhotos.length === 0) return []
  const gallery = createSection(createPhotoGallery(context, data.standalonePhotos))
  return createChapter(context.t("reports.project.otherPhotos"), null, [gallery])
}

export function renderProjectReport(context: ReportContext, data: ProjectReportData): string {
  const documentName = context.t("reports.project.title")
  return renderDocument(context, documentName, [
    createTitleSection(context, documentName, listProgressFacts(context)),
    createSection(createText(context.t("reports.project.omittedFiles"), CAPTION_STYLE)),
    ...createFinanceChapter(context, data),
    ...createDefectChapter(context, data.defects),
    ...createDrawingChapter(context, selectListedRecords(data.defects)),
    ...createDiaryChapter(context, data),
    ...createScheduleChapter(context, data.phases),
    ...createCompanyChapter(context, data.companies),
    ...createPhotoChapter(context, data),
  ])
}
