import { projectRecordsSchema, type ProjectRecords } from "@/domain/archive/project-records"
import type { AttachmentOwnerType } from "@/domain/entities/attachment"

type CollectionName = keyof ProjectRecords
type Row = Record<string, unknown>

const COLLECTION_NAMES = projectRecordsSchema.keyof().options

/** A field name refers to the same collection in every row that has it. */
const REFERENCE_TARGETS: Record<string, CollectionName> = {
  projectId: "project",
  tradeId: "trades",
  companyId: "companies",
  contactId: "contacts",
  invoiceId: "invoices",
  creditedInvoiceId: "invoices",
  defectId: "defects",
  defectEventId: "defectEvents",
  diaryEntryId: "diaryEntries",
  drawingId: "drawings",
  sourceAttachmentId: "attachments",
}

const OWNER_COLLECTIONS: Record<AttachmentOwnerType, CollectionName> = {
  invoice: "invoices",
  cost: "costItems",
  defect: "defects",
  diary: "diaryEntries",
  drawing: "drawings",
  project: "project",
}

export const ID_FIELD_NAMES = new Set([
  "id",
  "ownerId",
  "billingSeriesId",
  ...Object.keys(REFERENCE_TARGETS),
])

function listRows(records: ProjectRecords, collectionName: CollectionName): Row[] {
  return collectionName === "project" ? [records.project] : records[collectionName]
}

/**
 * Returns the path of the first id that is repeated or refers to no row of `records`, such as
 * "defects.3.tradeId". A foreign key alone would accept a reference into another project.
 */
export function findInvalidIdPath(records: ProjectRecords): string | null {
  const collectionsById = new Map<unknown, CollectionName>()
  for (const collectionName of COLLECTION_NAMES) {
    for (const [rowIndex, { id }] of listRows(records, collectionName).entries()) {
      if (collectionsById.has(id)) return `${collectionName}.${rowIndex}.id`
      if (id !== undefined) collectionsById.set(id, collectionName)
    }
  }

  function isDangling(id: unknown, targetName: CollectionName): boolean {
    return typeof id === "string" && collectionsById.get(id) !== targetName
  }

  const references = Object.entries(REFERENCE_TARGETS)
  for (const collectionName of COLLECTION_NAMES) {
    for (const [rowIndex, row] of listRows(records, collectionName).entries()) {
      const reference = references.find(([fieldName, target]) => isDangling(row[fieldName], target))
      if (reference) return `${collectionName}.${rowIndex}.${reference[0]}`
    }
  }

  const attachmentIndex = records.attachments.findIndex(({ ownerId, ownerType }) =>
    isDangling(ownerId, OWNER_COLLECTIONS[ownerType]),
  )
  return attachmentIndex === -1 ? null : `attachments.${attachmentIndex}.ownerId`
}

/** Returns a deep copy in which every row has a new id and every reference follows it. */
export function copyWithNewIds<Records extends ProjectRecords>(
  records: Records,
  createUuid: () => string,
): Records {
  const newIds = new Map<string, string>()
  return JSON.parse(JSON.stringify(records), (fieldName, value: unknown) => {
    if (!ID_FIELD_NAMES.has(fieldName) || typeof value !== "string") return value
    const newId = newIds.get(value) ?? createUuid()
    newIds.set(value, newId)
    return newId
  }) as Records
}
