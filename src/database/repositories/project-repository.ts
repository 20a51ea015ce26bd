import { desc, eq, ne } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { getSettings, updateSettings } from "@/database/repositories/settings-repository"
import { projects } from "@/database/schema/projects"
import type { Currency } from "@/domain/currency"
import type { Project, ProjectInput } from "@/domain/entities/project"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

/** The most recently changed project comes first. */
export const PROJECT_ORDER = [desc(projects.updatedAt), projects.searchText]

export async function findProject(executor: Executor, projectId: string): Promise<Project | null> {
  const [project] = await executor.select().from(projects).where(eq(projects.id, projectId))
  return project ?? null
}

export async function getProject(executor: Executor, projectId: string): Promise<Project> {
  const project = await findProject(executor, projectId)
  if (project === null) throw new Error(`No project has projectId ${projectId}`)
  return project
}

export async function listProjects(executor: Executor): Promise<Project[]> {
  return executor
    .select()
    .from(projects)
    .orderBy(...PROJECT_ORDER)
}

/** Creates the project when `projectId` is null. Returns its id. */
export async function saveProject(
  { executor, startedAt, createUuid }: Transaction,
  projectId: string | null,
  input: ProjectInput,
): Promise<string> {
  const columns = {
    ...input,
    updatedAt: startedAt,
    searchText: buildRecordSearchText("project", input),
  }
  if (projectId !== null) {
    await executor.update(projects).set(columns).where(eq(projects.id, projectId))
    return projectId
  }
  const id = createUuid()
  await executor
    .insert(projects)
    .values({ ...columns, id, lastDefectNumber: 0, createdAt: startedAt })
  return id
}

export async function markProjectUpdated(
  { executor, startedAt }: Transaction,
  projectId: string,
): Promise<void> {
  await executor.update(projects).set({ updatedAt: startedAt }).where(eq(projects.id, projectId))
}

/** Relabels every project's amounts without converting them. */
export async function setCurrencyOfAllProjects(
  { executor, startedAt }: Transaction,
  currency: Currency,
): Promise<void> {
  await executor
    .update(projects)
    .set({ currency, updatedAt: startedAt })
    .where(ne(projects.currency, currency))
}

export async function deleteProject(transaction: Transaction, projectId: string): Promise<void> {
  await transaction.executor.delete(projects).where(eq(projects.id, projectId))
  const { pendingPhotoTarget } = await getSettings(transaction.executor)
  if (pendingPhotoTarget?.projectId === projectId) {
    await updateSettings(transaction, { pendingPhotoTarget: null })
  }
}
