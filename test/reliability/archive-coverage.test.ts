import { z } from "zod"

import { exportedRecordsSchema } from "@/domain/archive/project-records"
import { ID_FIELD_NAMES } from "@/domain/archive/record-references"
import { createTestContext } from "@test/create-test-context"
import { listColumnsByTable, readDataState } from "@test/data-state"
import { createCompleteProjectFixture } from "@test/fixtures/complete-project-fixture"

/** Unsaved input stays on the device, and backup.json holds the portable settings. */
const UNARCHIVED_TABLES = ["drafts", "unsaved_photos", "settings"]

/** An import rebuilds the search texts; the others belong to one device. */
const UNARCHIVED_COLUMNS = ["search_text", "name_search_text", "draft_key", "reminder_id"]

function convertToSnakeCase(name: string) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)
}

function listArchivedFields(): { table: string; fieldName: string }[] {
  return Object.entries(exportedRecordsSchema.shape).flatMap(([name, schema]) => {
    const table = name === "project" ? "projects" : convertToSnakeCase(name)
    const { shape } = schema instanceof z.ZodArray ? schema.element : schema
    return Object.keys(shape).map((fieldName) => ({ table, fieldName }))
  })
}

test("the archive has a field for every column of every table", async () => {
  const { adapters } = await createTestContext()

  const databaseColumns = [...listColumnsByTable(adapters)]
    .filter(([table]) => !UNARCHIVED_TABLES.includes(table))
    .flatMap(([table, columns]) =>
      columns
        .filter((column) => !UNARCHIVED_COLUMNS.includes(column))
        .map((column) => `${table}.${column}`),
    )
  const archivedColumns = listArchivedFields().map(
    ({ table, fieldName }) => `${table}.${convertToSnakeCase(fieldName)}`,
  )

  expect(archivedColumns.sort()).toEqual(databaseColumns.sort())
})

test("an import validates and remaps every reference field", () => {
  const fieldNames = listArchivedFields().map(({ fieldName }) => fieldName)

  const referenceNames = fieldNames.filter((fieldName) => fieldName.endsWith("Id"))

  expect(new Set(["id", ...referenceNames])).toEqual(ID_FIELD_NAMES)
})

test("the project of the round-trip tests has a row in every archived table", async () => {
  const context = await createTestContext()
  await createCompleteProjectFixture(context)

  const emptyTables = Object.entries(readDataState(context.adapters).rowsByTable)
    .filter(([, rows]) => rows.length === 0)
    .map(([table]) => table)

  expect(emptyTables).toEqual(["drafts", "unsaved_photos"])
})
