import { getTableColumns, getTableName } from "drizzle-orm"
import { toSnakeCase } from "drizzle-orm/casing"

import { MIGRATIONS } from "@/database/migrations/migrations"
import { openDatabase } from "@/database/open-database"
import { listProjects } from "@/database/repositories/project-repository"
import * as attachmentTables from "@/database/schema/attachments"
import * as companyTables from "@/database/schema/companies"
import * as defectTables from "@/database/schema/defects"
import * as diaryTables from "@/database/schema/diary"
import * as draftTables from "@/database/schema/drafts"
import * as financeTables from "@/database/schema/finances"
import * as projectTables from "@/database/schema/projects"
import * as scheduleTables from "@/database/schema/schedule"
import * as settingTables from "@/database/schema/settings"
import * as unsavedPhotoTables from "@/database/schema/unsaved-photos"
import { createTestContext } from "@test/create-test-context"
import { createFakeAdapters } from "@test/fakes/create-fake-adapters"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const ADD_COLUMN_MIGRATION = "ALTER TABLE projects ADD COLUMN architect TEXT;"

async function createDeviceWithProject() {
  const context = await createTestContext()
  await createProjectFixture(context)
  await context.database.close()
  return context.adapters
}

test("the migrations create exactly the columns of the Drizzle schema", async () => {
  const { adapters } = await createTestContext()
  const tables = Object.values({
    ...attachmentTables,
    ...companyTables,
    ...defectTables,
    ...diaryTables,
    ...draftTables,
    ...financeTables,
    ...projectTables,
    ...scheduleTables,
    ...unsavedPhotoTables,
    ...settingTables,
  })
  const declaredColumns = tables.flatMap((table) =>
    Object.values(getTableColumns(table)).map((column) => [
      getTableName(table),
      toSnakeCase(column.name),
      column.getSQLType(),
      Number(column.notNull),
    ]),
  )

  const createdColumns = adapters.sqlDriver.selectRows(`
    SELECT tables.name, columns.name, lower(columns.type), columns."notnull"
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table'
  `)

  expect(createdColumns.map(String).sort()).toEqual(declaredColumns.map(String).sort())
})

test.each([
  ["foreign_keys", 1],
  ["secure_delete", 1],
  ["synchronous", 2],
])("the pragma %s is %d", async (pragma, expectedValue) => {
  const { adapters } = await createTestContext()

  expect(adapters.sqlDriver.selectRows(`PRAGMA ${pragma}`)).toEqual([[expectedValue]])
})

test("a later migration keeps the existing rows", async () => {
  const adapters = await createDeviceWithProject()

  await openDatabase(adapters, [...MIGRATIONS, ADD_COLUMN_MIGRATION])

  expect(adapters.sqlDriver.selectRows("SELECT name, architect FROM projects")).toEqual([
    ["Haus Lindenweg", null],
  ])
})

test("a failed migration is rolled back completely", async () => {
  const adapters = await createDeviceWithProject()

  await expect(
    openDatabase(adapters, [...MIGRATIONS, "DELETE FROM projects;", "INVALID SQL;"]),
  ).rejects.toMatchObject({ reason: "migration_failed" })

  const database = await openDatabase(adapters)
  expect(await database.runRead(listProjects)).toHaveLength(1)
})

test("a database from a newer app is refused", async () => {
  const adapters = createFakeAdapters()
  await (await openDatabase(adapters, [...MIGRATIONS, ADD_COLUMN_MIGRATION])).close()

  await expect(openDatabase(adapters)).rejects.toMatchObject({ reason: "newer_version" })
})

test("a file that is not a database is refused as damaged", async () => {
  const adapters = createFakeAdapters()
  adapters.sqlDriver.fileBytes = new Uint8Array(4096).fill(7)

  await expect(openDatabase(adapters)).rejects.toMatchObject({ reason: "damaged" })
})
