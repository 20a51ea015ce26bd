import { and, eq, getTableName, or, sql, type Placeholder, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"

import type { Executor } from "@/database/database"
import {
  SEARCH_SOURCES,
  type SearchedColumns,
  type SearchRelation,
  type SearchSource,
} from "@/database/repositories/search-sources"
import { projects } from "@/database/schema/projects"
import { containsAnyTerm } from "@/database/sql-expressions"
import { appendFieldTerminator, buildSearchTerms } from "@/domain/search-text"
import {
  MAX_RESULTS_PER_TYPE,
  SEARCH_RESULT_TYPES,
  type SearchGroup,
  type SearchResult,
} from "@/domain/search/search-results"

type SearchRow = [
  recordId: string,
  projectId: string,
  projectName: string,
  title: string,
  valuesJson: string,
]

interface SearchStatement {
  values: (termsByIndex: Record<string, string>) => Promise<unknown[][]>
}

/** Building the SQL text anew would add half to the duration of a search of 10,000 records. */
const statementsByExecutor = new WeakMap<Executor, Record<string, SearchStatement>>()

const owningProjects = alias(projects, "owning_projects")

/** SQLite evaluates `exists` once, which spares each record its lookup when no related row matches. */
function hasMatchingRelatedRow(relation: SearchRelation, terms: Placeholder[]): SQL {
  const { table, searchText, recordKey, relatedKey } = relation
  // The comparison with '' lets SQLite choose the partial index `commented_defect_events`.
  const matches = sql`${table} where ${containsAnyTerm([searchText], terms)} and ${searchText} <> ''`
  return sql`(
    exists (select 1 from ${matches}) and ${recordKey} in (select ${relatedKey} from ${matches})
  )`
}

function selectValueArray({ valueColumns }: SearchedColumns): SQL {
  return sql`json_array(${sql.join(valueColumns, sql`, `)})`
}

function selectRelatedValueArray(relation: SearchRelation, terms: Placeholder[]): SQL {
  const isMatch = and(
    eq(relation.relatedKey, relation.recordKey),
    containsAnyTerm([relation.searchText], terms),
  )
  return sql`json((select ${selectValueArray(relation)} from ${relation.table} where ${isMatch}))`
}

/** Selects the text values of the record and of the first matching row of each relation. */
function selectValues(source: SearchSource, terms: Placeholder[]): SQL {
  const valueArrays = [
    selectValueArray(source),
    ...source.relations.map((relation) => selectRelatedValueArray(relation, terms)),
  ]
  return sql`json_array(${sql.join(valueArrays, sql`, `)})`
}

function buildResult([
  recordId,
  projectId,
  projectName,
  title,
  valuesJson,
]: SearchRow): SearchResult {
  const valueArrays: unknown[] = JSON.parse(valuesJson)
  const values = valueArrays.flat().filter((value) => typeof value === "string")
  return { recordId, projectId, projectName, title, values }
}

/** Selects the newest matches. The descending rowid order lets the scan stop at the limit. */
function prepareStatement(
  executor: Executor,
  source: SearchSource,
  termCount: number,
): SearchStatement {
  const terms = Array.from({ length: termCount }, (_, index) => sql.placeholder(String(index)))
  const relatedMatches = source.relations.map((relation) => hasMatchingRelatedRow(relation, terms))
  return executor
    .select({
      recordId: source.id,
      projectId: source.projectId,
      projectName: owningProjects.name,
      title: source.title,
      valuesJson: selectValues(source, terms),
    })
    .from(source.table)
    .leftJoin(owningProjects, eq(owningProjects.id, source.projectId))
    .where(
      and(or(containsAnyTerm([source.searchText], terms), ...relatedMatches), source.condition),
    )
    .orderBy(sql`${source.table}.rowid desc`)
    .limit(MAX_RESULTS_PER_TYPE + 1)
    .prepare()
}

async function searchSource(
  executor: Executor,
  source: SearchSource,
  terms: string[],
): Promise<SearchResult[]> {
  const statements = statementsByExecutor.get(executor) ?? {}
  statementsByExecutor.set(executor, statements)
  const key = `${getTableName(source.table)}:${terms.length}`
  statements[key] ??= prepareStatement(executor, source, terms.length)
  const rows = await statements[key].values(Object.fromEntries(terms.entries()))
  return (rows as SearchRow[]).map(buildResult)
}

/** Keeps "#26" or "R-26" from being cut off by the newer "#260" to "#2699". */
async function searchWithCompleteNumbersFirst(
  executor: Executor,
  source: SearchSource,
  terms: string[],
): Promise<SearchResult[]> {
  const results = await searchSource(executor, source, terms)
  const endsWithDigit = terms.some((term) => /\d$/.test(term))
  if (results.length <= MAX_RESULTS_PER_TYPE || !endsWithDigit) return results

  const completeResults = await searchSource(executor, source, terms.map(appendFieldTerminator))
  const completeIds = new Set(completeResults.map((result) => result.recordId))
  return [...completeResults, ...results.filter((result) => !completeIds.has(result.recordId))]
}

/** Searches all projects and returns the groups that have results. */
export async function searchRecords(executor: Executor, query: string): Promise<SearchGroup[]> {
  const terms = buildSearchTerms(query)
  if (terms.length === 0) return []

  const groups: SearchGroup[] = []
  for (const type of SEARCH_RESULT_TYPES) {
    const results: SearchResult[] = []
    for (const source of SEARCH_SOURCES[type]) {
      results.push(...(await searchWithCompleteNumbersFirst(executor, source, terms)))
    }
    const isTruncated = results.length > MAX_RESULTS_PER_TYPE
    groups.push({ type, results: results.slice(0, MAX_RESULTS_PER_TYPE), isTruncated })
  }
  return groups.filter((group) => group.results.length > 0)
}
