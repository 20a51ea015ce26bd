import { eq, max } from "drizzle-orm"

import type { Transaction } from "@/database/database"
import { attachments } from "@/database/schema/attachments"
import { defectEvents, defects } from "@/database/schema/defects"
import type { DefectEvent } from "@/domain/entities/defect"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

type DefectEventInput = Pick<DefectEvent, "kind"> &
  Partial<Pick<DefectEvent, "fromStatus" | "fromValue" | "toValue" | "comment">>

/** Appends a history row whose `toStatus` is the defect's current status. Returns the row's id. */
export async function appendDefectEvent(
  { executor, startedAt, createUuid }: Transaction,
  defectId: string,
  { comment = null, ...input }: DefectEventInput,
): Promise<string> {
  const [defect] = await executor
    .select({ status: defects.status, lastSortIndex: max(defectEvents.sortIndex) })
    .from(defects)
    .leftJoin(defectEvents, eq(defectEvents.defectId, defects.id))
    .where(eq(defects.id, defectId))
    .groupBy(defects.id)
  if (defect === undefined) throw new Error(`No defect has defectId ${defectId}`)

  const id = createUuid()
  await executor.insert(defectEvents).values({
    ...input,
    id,
    defectId,
    sortIndex: (defect.lastSortIndex ?? -1) + 1,
    toStatus: defect.status,
    comment,
    at: startedAt,
    searchText: buildRecordSearchText("defectEvent", { comment }),
  })
  return id
}

/** Writes one history row per defect. `recipientName` is null for a notice without a company. */
export async function recordDefectNotice(
  transaction: Transaction,
  defectIds: readonly string[],
  recipientName: string | null,
): Promise<void> {
  for (const defectId of defectIds) {
    await appendDefectEvent(transaction, defectId, { kind: "notice", toValue: recipientName })
  }
}

/** Makes a draft's photos the repair photos of a history row. */
export async function assignDraftPhotosToEvent(
  { executor }: Transaction,
  draftKey: string,
  defectEventId: string,
): Promise<void> {
  await executor
    .update(attachments)
    .set({ defectEventId })
    .where(eq(attachments.draftKey, draftKey))
}
