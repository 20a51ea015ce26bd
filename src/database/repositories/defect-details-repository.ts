import { eq, getTableColumns, type SQL } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { listOwnerAttachments } from "@/database/repositories/attachment-repository"
import { listCompanyContacts } from "@/database/repositories/contact-repository"
import {
  buildDefectCondition,
  type DefectSelection,
} from "@/database/repositories/defect-conditions"
import { listDrawingsByIds } from "@/database/repositories/drawing-repository"
import { companies, contacts, trades } from "@/database/schema/companies"
import { defectEvents, defectPins, defects } from "@/database/schema/defects"
import { isInList } from "@/database/sql-expressions"
import type { DefectDetails, PinWithDrawing } from "@/domain/defects/defect-details"
import type { DefectEvent } from "@/domain/entities/defect"
import { groupByKey } from "@/domain/group-by-key"

async function listEvents(executor: Executor, defectIds: string[]): Promise<DefectEvent[]> {
  return executor
    .select()
    .from(defectEvents)
    .where(isInList(defectEvents.defectId, defectIds))
    .orderBy(defectEvents.defectId, defectEvents.sortIndex)
}

async function listPins(executor: Executor, defectIds: string[]): Promise<PinWithDrawing[]> {
  const pins = await executor
    .select()
    .from(defectPins)
    .where(isInList(defectPins.defectId, defectIds))
  const pinsByDrawingId = groupByKey(pins, (pin) => pin.drawingId)
  const drawings = await listDrawingsByIds(executor, [...pinsByDrawingId.keys()])
  return drawings.flatMap((drawing) =>
    (pinsByDrawingId.get(drawing.id) ?? []).map((pin) => ({ ...pin, drawing })),
  )
}

/** Runs six queries, however many defects match `condition`. */
async function selectDefectDetails(
  executor: Executor,
  condition: SQL | undefined,
): Promise<DefectDetails[]> {
  const rows = await executor
    .select({
      ...getTableColumns(defects),
      tradeName: trades.name,
      companyName: companies.name,
      contact: contacts,
    })
    .from(defects)
    .leftJoin(trades, eq(trades.id, defects.tradeId))
    .leftJoin(companies, eq(companies.id, defects.companyId))
    .leftJoin(contacts, eq(contacts.id, defects.contactId))
    .where(condition)
    .orderBy(defects.number)

  const defectIds = rows.map((row) => row.id)
  const events = await listEvents(executor, defectIds)
  const photos = await listOwnerAttachments(executor, defectIds)
  const pins = await listPins(executor, defectIds)
  const companyContacts = await listCompanyContacts(
    executor,
    rows.flatMap((row) => row.companyId ?? []),
  )

  const eventsByDefectId = groupByKey(events, (event) => event.defectId)
  const photosByParentId = groupByKey(photos, (photo) => photo.defectEventId ?? photo.ownerId)
  const contactsByCompanyId = groupByKey(
    companyContacts,
    (contact): string | null => contact.companyId,
  )
  const pinsByDefectId = new Map(pins.map((pin) => [pin.defectId, pin]))
  return rows.map((row) => ({
    ...row,
    companyContacts: contactsByCompanyId.get(row.companyId) ?? [],
    photos: photosByParentId.get(row.id) ?? [],
    history: (eventsByDefectId.get(row.id) ?? []).map((event) => ({
      ...event,
      photos: photosByParentId.get(event.id) ?? [],
    })),
    pin: pinsByDefectId.get(row.id) ?? null,
  }))
}

/** Returns the selected defects by ascending number. */
export function listDefectDetails(
  executor: Executor,
  selection: DefectSelection,
): Promise<DefectDetails[]> {
  return selectDefectDetails(executor, buildDefectCondition(selection))
}

export async function findDefectDetails(
  executor: Executor,
  defectId: string,
): Promise<DefectDetails | null> {
  const [defect] = await selectDefectDetails(executor, eq(defects.id, defectId))
  return defect ?? null
}
