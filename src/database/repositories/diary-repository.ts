import { and, eq, exists, inArray, isNull, max } from "drizzle-orm"

import type { Transaction } from "@/database/database"
import { deleteDraft } from "@/database/repositories/draft-repository"
import { companies } from "@/database/schema/companies"
import { diaryAdditions, diaryAttendances, diaryEntries } from "@/database/schema/diary"
import { buildDraftKey } from "@/domain/drafts"
import type {
  DiaryAdditionInput,
  DiaryAttendanceInput,
  DiaryEntryInput,
  SignatureInput,
} from "@/domain/entities/diary-entry"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

async function replaceAttendances(
  { executor, createUuid }: Transaction,
  diaryEntryId: string,
  attendances: DiaryAttendanceInput[],
): Promise<void> {
  await executor.delete(diaryAttendances).where(eq(diaryAttendances.diaryEntryId, diaryEntryId))
  if (attendances.length === 0) return

  // A company can be renamed or deleted while the entry is a draft.
  const currentCompanies = await executor
    .select({ id: companies.id, name: companies.name })
    .from(companies)
    .where(
      inArray(
        companies.id,
        attendances.flatMap(({ companyId }) => companyId ?? []),
      ),
    )
  const rows = attendances.map((attendance, sortIndex) => {
    const company = currentCompanies.find(({ id }) => id === attendance.companyId)
    const companyName = company?.name ?? attendance.companyName
    return {
      ...attendance,
      id: createUuid(),
      diaryEntryId,
      sortIndex,
      companyId: company?.id ?? null,
      companyName,
      searchText: buildRecordSearchText("diaryAttendance", { companyName }),
    }
  })
  await executor.insert(diaryAttendances).values(rows)
}

/** Applies a company's new name to the unsigned entries. A signed entry keeps the name it had. */
export async function updateAttendanceNames(
  { executor }: Transaction,
  companyId: string,
  companyName: string,
): Promise<void> {
  const unsignedEntry = executor
    .select({ id: diaryEntries.id })
    .from(diaryEntries)
    .where(and(eq(diaryEntries.id, diaryAttendances.diaryEntryId), isNull(diaryEntries.signedAt)))
  await executor
    .update(diaryAttendances)
    .set({ companyName, searchText: buildRecordSearchText("diaryAttendance", { companyName }) })
    .where(and(eq(diaryAttendances.companyId, companyId), exists(unsignedEntry)))
}

/** Creates the entry when `diaryEntryId` is null. Returns its id. Rejects for a signed entry. */
export async function saveDiaryEntry(
  transaction: Transaction,
  diaryEntryId: string | null,
  { attendances, ...fields }: DiaryEntryInput,
): Promise<string> {
  const { executor, startedAt, createUuid } = transaction
  const id = diaryEntryId ?? createUuid()
  const searchText = buildRecordSearchText("diaryEntry", { ...fields, signerName: null })
  if (diaryEntryId === null) {
    await executor.insert(diaryEntries).values({ ...fields, id, searchText, createdAt: startedAt })
  } else {
    await executor
      .update(diaryEntries)
      .set({ ...fields, searchText })
      .where(eq(diaryEntries.id, id))
    // A signature that was drawn for the previous content must not be offered again.
    await deleteDraft(
      transaction,
      buildDraftKey({ formName: "diary_signature", projectId: fields.projectId, recordId: id }),
    )
  }
  await replaceAttendances(transaction, id, attendances)
  return id
}

/** Closes the entry: from then on the database rejects every change except an addition. */
export async function signDiaryEntry(
  { executor, startedAt }: Transaction,
  diaryEntryId: string,
  input: SignatureInput,
): Promise<void> {
  const isEntry = eq(diaryEntries.id, diaryEntryId)
  const [entry] = await executor.select().from(diaryEntries).where(isEntry)
  if (entry === undefined) throw new Error(`No diary entry has diaryEntryId ${diaryEntryId}`)

  const searchText = buildRecordSearchText("diaryEntry", { ...entry, ...input })
  await executor
    .update(diaryEntries)
    .set({ ...input, signedAt: startedAt, searchText })
    .where(isEntry)
}

export async function insertDiaryAddition(
  { executor, startedAt, createUuid }: Transaction,
  diaryEntryId: string,
  input: DiaryAdditionInput,
): Promise<void> {
  const [lastRow] = await executor
    .select({ sortIndex: max(diaryAdditions.sortIndex) })
    .from(diaryAdditions)
    .where(eq(diaryAdditions.diaryEntryId, diaryEntryId))
  await executor.insert(diaryAdditions).values({
    ...input,
    id: createUuid(),
    diaryEntryId,
    sortIndex: (lastRow?.sortIndex ?? -1) + 1,
    createdAt: startedAt,
    searchText: buildRecordSearchText("diaryAddition", input),
  })
}

/** Deletes the entry, signed or not, with its attendances, additions and photos. */
export async function deleteDiaryEntry(
  { executor }: Transaction,
  diaryEntryId: string,
): Promise<void> {
  await executor.delete(diaryEntries).where(eq(diaryEntries.id, diaryEntryId))
}
