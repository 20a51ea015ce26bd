import { and, eq, getTableColumns } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { listOptionRows, type OptionRequest } from "@/database/option-rows"
import { companies, contacts } from "@/database/schema/companies"
import { isInList } from "@/database/sql-expressions"
import type { Contact } from "@/domain/entities/company"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

export type ContactInput = Omit<Contact, "id">

export interface ContactWithCompany extends Contact {
  companyName: string
  companyTradeId: string | null
}

export async function findContact(executor: Executor, contactId: string): Promise<Contact | null> {
  const [contact] = await executor.select().from(contacts).where(eq(contacts.id, contactId))
  return contact ?? null
}

/** Returns the contacts of the given companies by name. */
export async function listCompanyContacts(
  executor: Executor,
  companyIds: readonly string[],
): Promise<Contact[]> {
  return executor
    .select()
    .from(contacts)
    .where(isInList(contacts.companyId, companyIds))
    .orderBy(contacts.searchText)
}

/** Returns the contacts of every company in the project by name. */
export async function listProjectContacts(
  executor: Executor,
  projectId: string,
): Promise<Contact[]> {
  return executor
    .select(getTableColumns(contacts))
    .from(contacts)
    .innerJoin(companies, eq(companies.id, contacts.companyId))
    .where(eq(companies.projectId, projectId))
    .orderBy(contacts.searchText)
}

/** Offers the contacts of every company in the project when `companyId` is null. */
export function listContactOptions(
  executor: Executor,
  { projectId, companyId }: { projectId: string; companyId: string | null },
  request: OptionRequest,
): Promise<ContactWithCompany[]> {
  const isOffered =
    companyId === null ? eq(companies.projectId, projectId) : eq(companies.id, companyId)
  return listOptionRows(request, {
    id: contacts.id,
    searchTextColumns: [contacts.searchText, companies.nameSearchText],
    selectRows: (condition, limit) =>
      executor
        .select({
          ...getTableColumns(contacts),
          companyName: companies.name,
          companyTradeId: companies.tradeId,
        })
        .from(contacts)
        .innerJoin(companies, eq(companies.id, contacts.companyId))
        .where(and(isOffered, condition))
        .orderBy(companies.nameSearchText, contacts.searchText)
        .limit(limit),
  })
}

/** Creates the contact when `contactId` is null. Returns its id. */
export async function saveContact(
  { executor, createUuid }: Transaction,
  contactId: string | null,
  input: ContactInput,
): Promise<string> {
  const columns = { ...input, searchText: buildRecordSearchText("contact", input) }
  if (contactId !== null) {
    await executor.update(contacts).set(columns).where(eq(contacts.id, contactId))
    return contactId
  }
  const id = createUuid()
  await executor.insert(contacts).values({ ...columns, id })
  return id
}

/** The contact's defects remain, without a contact. */
export async function deleteContact({ executor }: Transaction, contactId: string): Promise<void> {
  await executor.delete(contacts).where(eq(contacts.id, contactId))
}
