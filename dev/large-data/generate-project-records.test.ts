import { insertProjectRecords } from "@/database/repositories/import-repository"
import { projectRecordsSchema } from "@/domain/archive/project-records"
import { createTestContext } from "@test/create-test-context"
import { SeededUuidGenerator } from "@test/fakes/seeded-uuid-generator"

import { generateProjectRecords } from "./generate-project-records"

function generateRecords(seed: number) {
  const uuidGenerator = new SeededUuidGenerator()
  const createUuid = () => uuidGenerator.createUuid()
  return generateProjectRecords({ seed, recordCount: 50, today: "2027-03-15", createUuid })
}

test("the same seed generates the same records", () => {
  expect(generateRecords(1)).toEqual(generateRecords(1))
})

test("another seed generates other invoices", () => {
  expect(generateRecords(1).invoices).not.toEqual(generateRecords(2).invoices)
})

test("the records satisfy the entity schemas", () => {
  expect(projectRecordsSchema.safeParse(generateRecords(1)).error).toBeUndefined()
})

test("the records satisfy the database constraints", async () => {
  const { database, adapters } = await createTestContext()

  await database.runTransaction((transaction) =>
    insertProjectRecords(transaction, generateRecords(1)),
  )

  expect(adapters.sqlDriver.selectRows("SELECT id FROM invoices")).toHaveLength(50)
})
