import { selectListedRecords, type CompanyRecord } from "@/domain/reports/project-report-data"
import type { DocumentContext } from "@/formats/document-context"
import { createStack } from "@/formats/pdf/blocks"
import { createChapter, type Section } from "@/formats/pdf/sections"
import { createDetailCell, createTable, type TableRow } from "@/formats/pdf/table"
import { joinTexts } from "@/domain/join-texts"
import { describeTruncation } from "@/formats/reports/project-report/truncation-note"

function createCompanyRow(company: CompanyRecord): TableRow {
  const contactCells = company.contacts.map(({ name, role, phone, email }) =>
    createDetailCell(joinTexts([name, role], ", "), joinTexts([phone, email])),
  )
  return {
    cells: [
      createDetailCell(company.name, company.tradeName, { font: "strong" }),
      company.address,
      createStack(contactCells, 4),
    ],
    note: company.note,
  }
}

export function createCompanyChapter(
  context: DocumentContext,
  companies: CompanyRecord[],
): Section[] {
  if (companies.length === 0) return []
  const { t } = context
  const table = createTable(
    [
      { header: t("companies.company") },
      { header: t("companies.address"), widthPx: 170 },
      { header: t("companies.contact.contacts"), widthPx: 270 },
    ],
    selectListedRecords(companies).map(createCompanyRow),
  )
  const note = describeTruncation(context, companies)
  return createChapter(t("projects.tabs.companies"), note, [table])
}
