import { eq, sql } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { findCompany } from "@/database/repositories/company-repository"
import { appendDefectEvent } from "@/database/repositories/defect-event-repository"
import { defects } from "@/database/schema/defects"
import { projects } from "@/database/schema/projects"
import { DEFECT_TRANSITIONS, type DefectAction } from "@/domain/defects/defect-status"
import type { Defect, DefectInput } from "@/domain/entities/defect"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

export async function getDefect(executor: Executor, defectId: string): Promise<Defect> {
  const [defect] = await executor.select().from(defects).where(eq(defects.id, defectId))
  if (defect === undefined) throw new Error(`No defect has defectId ${defectId}`)
  return defect
}

/** The counter is stored on the project, so a deleted defect's number is not reused. */
async function allocateDefectNumber({ executor }: Transaction, projectId: string): Promise<number> {
  const [project] = await executor
    .update(projects)
    .set({ lastDefectNumber: sql`${projects.lastDefectNumber} + 1` })
    .where(eq(projects.id, projectId))
    .returning({ lastDefectNumber: projects.lastDefectNumber })
  if (project === undefined) throw new Error(`No project has projectId ${projectId}`)
  return project.lastDefectNumber
}

async function insertDefect(transaction: Transaction, input: DefectInput): Promise<string> {
  const id = transaction.createUuid()
  const number = await allocateDefectNumber(transaction, input.projectId)
  await transaction.executor.insert(defects).values({
    ...input,
    id,
    number,
    status: "open",
    createdAt: transaction.startedAt,
    searchText: buildRecordSearchText("defect", { ...input, number }),
  })
  await appendDefectEvent(transaction, id, { kind: "status" })
  return id
}

async function findCompanyName(
  executor: Executor,
  companyId: string | null,
): Promise<string | null> {
  const company = companyId === null ? null : await findCompany(executor, companyId)
  return company?.name ?? null
}

async function updateDefect(
  transaction: Transaction,
  defectId: string,
  input: DefectInput,
): Promise<void> {
  const { executor } = transaction
  const { number, deadline, companyId } = await getDefect(executor, defectId)
  await executor
    .update(defects)
    .set({ ...input, searchText: buildRecordSearchText("defect", { ...input, number }) })
    .where(eq(defects.id, defectId))

  if (input.companyId !== companyId) {
    await appendDefectEvent(transaction, defectId, {
      kind: "company",
      fromValue: await findCompanyName(executor, companyId),
      toValue: await findCompanyName(executor, input.companyId),
    })
  }
  if (input.deadline !== deadline) {
    await appendDefectEvent(transaction, defectId, {
      kind: "deadline",
      fromValue: deadline,
      toValue: input.deadline,
    })
  }
}

/**
 * Creates the defect when `defectId` is null, and returns its id. The creation, a changed company
 * and a changed deadline each write a history row.
 */
export async function saveDefect(
  transaction: Transaction,
  defectId: string | null,
  input: DefectInput,
): Promise<string> {
  if (defectId === null) return insertDefect(transaction, input)
  await updateDefect(transaction, defectId, input)
  return defectId
}

/**
 * Applies `action` and returns the id of its history row. A repeated action, as from a double tap,
 * writes nothing and returns null.
 */
export async function changeDefectStatus(
  transaction: Transaction,
  defectId: string,
  action: DefectAction,
  comment: string | null,
): Promise<string | null> {
  const { executor } = transaction
  const { status: fromStatus } = await getDefect(executor, defectId)
  const { fromStatuses, toStatus } = DEFECT_TRANSITIONS[action]
  if (fromStatus === toStatus) return null
  if (!fromStatuses.includes(fromStatus)) {
    throw new Error(`action "${action}" is not allowed in status "${fromStatus}"`)
  }

  await executor.update(defects).set({ status: toStatus }).where(eq(defects.id, defectId))
  return appendDefectEvent(transaction, defectId, { kind: "status", fromStatus, comment })
}

/** Deletes the defect's history, photos and pin too. */
export async function deleteDefect({ executor }: Transaction, defectId: string): Promise<void> {
  await executor.delete(defects).where(eq(defects.id, defectId))
}
