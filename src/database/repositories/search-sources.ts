import { and, isNull, ne, sql, type SQL } from "drizzle-orm"
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core"

import { attachments } from "@/database/schema/attachments"
import { companies, contacts, trades } from "@/database/schema/companies"
import { defectEvents, defects, drawings } from "@/database/schema/defects"
import { diaryAdditions, diaryAttendances, diaryEntries } from "@/database/schema/diary"
import { costItems, invoices } from "@/database/schema/finances"
import { projects } from "@/database/schema/projects"
import { DEFECT_LABEL } from "@/database/sql-expressions"
import type { SearchResultType } from "@/domain/search/search-results"
import { SEARCHABLE_FIELDS } from "@/domain/search/searchable-fields"

/** A search text column and the columns that it is built from. */
export interface SearchedColumns {
  table: SQLiteTable
  searchText: SQLiteColumn
  valueColumns: SQLiteColumn[]
}

/** A record also matches when a row whose `relatedKey` equals its `recordKey` matches. */
export interface SearchRelation extends SearchedColumns {
  relatedKey: SQLiteColumn
  recordKey: SQLiteColumn
}

export interface SearchSource extends SearchedColumns {
  id: SQLiteColumn
  projectId: SQLiteColumn
  title: SQLiteColumn | SQL
  condition?: SQL
  relations: SearchRelation[]
}

function pickSearchedColumns<FieldName extends string>(
  table: SQLiteTable & Record<NoInfer<FieldName> | "searchText", SQLiteColumn>,
  fieldNames: readonly FieldName[],
): SearchedColumns {
  const valueColumns = fieldNames.map((fieldName) => table[fieldName])
  return { table, searchText: table.searchText, valueColumns }
}

function createCompanyNameRelation(recordKey: SQLiteColumn): SearchRelation {
  return {
    ...pickSearchedColumns(companies, SEARCHABLE_FIELDS.companyName),
    searchText: companies.nameSearchText,
    relatedKey: companies.id,
    recordKey,
  }
}

function createTradeRelation(recordKey: SQLiteColumn): SearchRelation {
  return {
    ...pickSearchedColumns(trades, SEARCHABLE_FIELDS.trade),
    relatedKey: trades.id,
    recordKey,
  }
}

/** The tables that each result group searches. */
export const SEARCH_SOURCES: Record<SearchResultType, SearchSource[]> = {
  project: [
    {
      ...pickSearchedColumns(projects, SEARCHABLE_FIELDS.project),
      id: projects.id,
      projectId: projects.id,
      title: projects.name,
      relations: [],
    },
  ],
  invoice: [
    {
      ...pickSearchedColumns(invoices, SEARCHABLE_FIELDS.invoice),
      id: invoices.id,
      projectId: invoices.projectId,
      title: invoices.number,
      relations: [
        createCompanyNameRelation(invoices.companyId),
        createTradeRelation(invoices.tradeId),
      ],
    },
  ],
  cost: [
    {
      ...pickSearchedColumns(costItems, SEARCHABLE_FIELDS.costItem),
      id: costItems.id,
      projectId: costItems.projectId,
      title: costItems.title,
      relations: [createTradeRelation(costItems.tradeId)],
    },
  ],
  defect: [
    {
      ...pickSearchedColumns(defects, SEARCHABLE_FIELDS.defect),
      id: defects.id,
      projectId: defects.projectId,
      title: DEFECT_LABEL,
      relations: [
        createCompanyNameRelation(defects.companyId),
        createTradeRelation(defects.tradeId),
        {
          ...pickSearchedColumns(defectEvents, SEARCHABLE_FIELDS.defectEvent),
          relatedKey: defectEvents.defectId,
          recordKey: defects.id,
        },
      ],
    },
  ],
  diary: [
    {
      ...pickSearchedColumns(diaryEntries, SEARCHABLE_FIELDS.diaryEntry),
      id: diaryEntries.id,
      projectId: diaryEntries.projectId,
      title: diaryEntries.date,
      relations: [
        {
          ...pickSearchedColumns(diaryAdditions, SEARCHABLE_FIELDS.diaryAddition),
          relatedKey: diaryAdditions.diaryEntryId,
          recordKey: diaryEntries.id,
        },
        {
          ...pickSearchedColumns(diaryAttendances, SEARCHABLE_FIELDS.diaryAttendance),
          relatedKey: diaryAttendances.diaryEntryId,
          recordKey: diaryEntries.id,
        },
      ],
    },
  ],
  document: [
    {
      ...pickSearchedColumns(drawings, SEARCHABLE_FIELDS.drawing),
      id: drawings.id,
      projectId: drawings.projectId,
      title: drawings.title,
      relations: [],
    },
    {
      ...pickSearchedColumns(attachments, SEARCHABLE_FIELDS.attachment),
      id: attachments.id,
      projectId: attachments.projectId,
      title: sql`coalesce(${attachments.title}, ${attachments.originalFileName})`,
      condition: and(isNull(attachments.draftKey), ne(attachments.ownerType, "drawing")),
      relations: [],
    },
  ],
  company: [
    {
      ...pickSearchedColumns(companies, SEARCHABLE_FIELDS.company),
      id: companies.id,
      projectId: companies.projectId,
      title: companies.name,
      relations: [
        {
          ...pickSearchedColumns(contacts, SEARCHABLE_FIELDS.contact),
          relatedKey: contacts.companyId,
          recordKey: companies.id,
        },
        createTradeRelation(companies.tradeId),
      ],
    },
  ],
}
