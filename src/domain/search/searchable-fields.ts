import type { Attachment } from "@/domain/entities/attachment"
import type { Company, Contact } from "@/domain/entities/company"
import type { CostItem } from "@/domain/entities/cost-item"
import type { Defect, DefectEvent } from "@/domain/entities/defect"
import type { DiaryAddition, DiaryAttendance, DiaryEntry } from "@/domain/entities/diary-entry"
import type { Drawing } from "@/domain/entities/drawing"
import type { Invoice } from "@/domain/entities/invoice"
import type { Project } from "@/domain/entities/project"
import type { Trade } from "@/domain/entities/trade"
import { buildSearchText } from "@/domain/search-text"

interface SearchableEntities {
  project: Project
  trade: Trade
  company: Company
  companyName: Company
  contact: Contact
  invoice: Invoice
  costItem: CostItem
  defect: Defect
  defectEvent: DefectEvent
  diaryEntry: DiaryEntry
  diaryAttendance: DiaryAttendance
  diaryAddition: DiaryAddition
  attachment: Attachment
  drawing: Drawing
}

export const SEARCHABLE_FIELDS = {
  project: ["name", "client", "siteAddress"],
  trade: ["name"],
  company: ["name", "address", "note"],
  // Invoices and defects are found by their company's name, but not by its address or note.
  companyName: ["name"],
  contact: ["name", "role", "phone", "email"],
  invoice: ["number", "discountRecipient", "deductionReason", "note"],
  costItem: ["title", "note"],
  defect: ["number", "title", "location", "description"],
  defectEvent: ["comment"],
  diaryEntry: ["workDone", "incidents", "weather", "author", "signerName"],
  diaryAttendance: ["companyName"],
  diaryAddition: ["text", "author"],
  attachment: ["title", "originalFileName"],
  drawing: ["title"],
} as const satisfies { [Name in keyof SearchableEntities]: (keyof SearchableEntities[Name])[] }

export type SearchableEntityName = keyof typeof SEARCHABLE_FIELDS

export type SearchableRecord<Name extends SearchableEntityName> = Record<
  (typeof SEARCHABLE_FIELDS)[Name][number],
  string | number | null
>

/** Returns the non-empty searchable values. A defect's number reads "#12", as it does on screen. */
function listSearchableValues<Name extends SearchableEntityName>(
  entityName: Name,
  record: SearchableRecord<Name>,
): string[] {
  const fieldNames: readonly (keyof SearchableRecord<Name>)[] = SEARCHABLE_FIELDS[entityName]
  return fieldNames.flatMap((fieldName) => {
    const value: string | number | null = record[fieldName]
    if (value === null) return []
    return typeof value === "number" ? `#${value}` : value
  })
}

/** Builds the `searchText` column of a record. Every insert, update and import calls this. */
export function buildRecordSearchText<Name extends SearchableEntityName>(
  entityName: Name,
  record: SearchableRecord<Name>,
): string {
  return buildSearchText(listSearchableValues(entityName, record))
}
