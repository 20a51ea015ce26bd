import { and, eq, or, sql, type SQL } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"

import type { Executor } from "@/database/database"
import {
  SEARCH_SOURCES,
  type SearchedColumns,
  type SearchRelation,
  type SearchSource,
} from "@/database/repositories/search-sources"
import { projects } from "@/database/schema/projects"
import {
  MAX_RESULTS_PER_TYPE,
  SEARCH_RESULT_TYPES,
  type SearchGroup,
  type SearchResult,
} from "@/domain/search/search-results"
import { buildSearchTerms } from "@/domain/search-text"

const owningProjects = alias(projects, "owning_projects")

/** Uses `instr`, because LIKE would treat "%" and "_" in a term as wildcards. */
function containsAnyTerm({ searchText }: SearchedColumns, terms: string[]): SQL | undefined {
  return or(...terms.map((term) => sql`instr(${searchText}, ${term})`))
}

function hasMatchingRelatedRow(relation: SearchRelation, terms: string[]): SQL {
  return sql`${relation.recordKey} in (
    select ${relation.relatedKey} from ${relation.table} where ${containsAnyTerm(relation, terms)}
  )`
}

function selectValueArray({ valueColumns }: SearchedColumns): SQL {
  return sql`json_array(${sql.join(valueColumns, sql`, `)})`
}

function selectRelatedValueArray(relation: SearchRelation, terms: string[]): SQL {
  const isMatch = and(eq(relation.relatedKey, relation.recordKey), containsAnyTerm(relation, terms))
  return sql`json((select ${selectValueArray(relation)} from ${relation.table} where ${isMatch}))`
}

/** Selects the text values of the record and of the first matching row of each relation. */
function selectValues(source: SearchSource, terms: string[]): SQL<string[]> {
  const valueArrays = [
    selectValueArray(source),
    ...source.relations.map((relation) => selectRelatedValueArray(relation, terms)),
  ]
  return sql`json_array(${sql.join(valueArrays, sql`, `)})`.mapWith((json: string) => {
    const values: unknown[] = JSON.parse(json)
    return values.flat().filter((value) => typeof value === "string")
  })
}

/** Returns the newest matches. The descending rowid order lets the scan stop at the limit. */
async function searchSource(
  executor: Executor,
  source: SearchSource,
  terms: string[],
): Promise<SearchResult[]> {
  const relatedMatches = source.relations.map((relation) => hasMatchingRelatedRow(relation, terms))
  return executor
    .select({
      recordId: sql<string>`${source.id}`,
      projectId: sql<string>`${source.projectId}`,
      projectName: sql<string>`${owningProjects.name}`,
      title: sql<string>`${source.title}`,
      values: selectValues(source, terms),
    })
    .from(source.table)
    .leftJoin(owningProjects, eq(owningProjects.id, source.projectId))
    .where(and(or(containsAnyTerm(source, terms), ...relatedMatches), source.condition))
    .orderBy(sql`${source.table}.rowid desc`)
    .limit(MAX_RESULTS_PER_TYPE + 1)
}

/** Searches all projects and returns the groups that have results. */
export async function searchRecords(executor: Executor, query: string): Promise<SearchGroup[]> {
  const terms = buildSearchTerms(query)
  if (terms.length === 0) return []

  const groups: SearchGroup[] = []
  for (const type of SEARCH_RESULT_TYPES) {
    const results: SearchResult[] = []
    for (const source of SEARCH_SOURCES[type]) {
      results.push(...(await searchSource(executor, source, terms)))
    }
    const isTruncated = results.length > MAX_RESULTS_PER_TYPE
    groups.push({ type, results: results.slice(0, MAX_RESULTS_PER_TYPE), isTruncated })
  }
  return groups.filter((group) => group.results.length > 0)
}
