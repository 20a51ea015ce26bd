import type { ProjectTab } from "@/domain/project-tabs"
import { buildSearchTerms } from "@/domain/search-text"

const MIN_QUERY_LENGTH = 2
export const MAX_RESULTS_PER_TYPE = 50

export const SEARCH_RESULT_TYPES = [
  "project",
  "invoice",
  "cost",
  "defect",
  "diary",
  "document",
  "company",
] as const
export type SearchResultType = (typeof SEARCH_RESULT_TYPES)[number]

export const SEARCH_RESULT_TABS: Record<SearchResultType, ProjectTab> = {
  project: "overview",
  invoice: "finances",
  cost: "finances",
  defect: "defects",
  diary: "diary",
  document: "documents",
  company: "companies",
}

export interface SearchResult {
  recordId: string
  projectId: string
  projectName: string
  /** For a diary entry, its `YYYY-MM-DD` date. */
  title: string
  /** The searched values of the record and of its related rows. At least one matches. */
  values: string[]
}

export interface SearchGroup {
  type: SearchResultType
  results: SearchResult[]
  /** More than `MAX_RESULTS_PER_TYPE` records match. */
  isTruncated: boolean
}

export function isSearchableQuery(query: string): boolean {
  const [plainTerm = ""] = buildSearchTerms(query)
  return query.trim().length >= MIN_QUERY_LENGTH && plainTerm.length >= MIN_QUERY_LENGTH
}
