import { readFileSync } from "node:fs"

import { getExportedRecords } from "@/database/repositories/export-repository"
import { listProjects } from "@/database/repositories/project-repository"
import { getSettings } from "@/database/repositories/settings-repository"
import { checkStorage } from "@/services/storage/check-storage"
import { createSecondDevice, importBytes } from "@test/archive-actions"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createFakeAdapters } from "@test/fakes/create-fake-adapters"

const EXPECTED_RECORDS = {
  project: { name: "Haus Lindenweg", siteAddress: "Lindenweg 4\n80331 München" },
  trades: [{ name: "Electrical", budgetCents: 2_500_000 }],
  companies: [{ name: "Elektro Huber" }],
  contacts: [{ name: "Eva Huber" }],
  invoices: [
    { number: "R-1001", grossCents: 129_700, retainedCents: 5_000, openCents: 60_800 },
    { number: "G-7", grossCents: -11_900 },
  ],
  invoiceVatLines: [{ vatBp: 700 }],
  payments: [{ amountCents: 50_000 }],
  costItems: [{ grossCents: 11_900 }],
  defects: [{ number: 1, status: "in_progress" }],
  defectEvents: [{ toStatus: "open" }, { toStatus: "in_progress" }, { kind: "photo" }],
  diaryEntries: [{ temperatureC: -2.5, signerName: "Anna Berger" }],
  diaryAttendances: [{ workerCount: 3 }],
  diaryAdditions: [{ text: "Five workers" }],
  schedulePhases: [{ percentDone: 40 }],
  attachments: [
    { ownerType: "invoice" },
    { ownerType: "cost" },
    { ownerType: "defect", markup: [{ tool: "arrow" }] },
    { ownerType: "project" },
    { ownerType: "drawing" },
    { ownerType: "diary" },
  ],
  drawings: [{ title: "Ground floor" }],
  defectPins: [{ xFraction: 1 / 3, yFraction: 0.75 }],
}

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(`test/fixtures/compatibility/${fileName}`))
}

function openDatabaseFixture(fileName: string) {
  const adapters = createFakeAdapters()
  adapters.sqlDriver.fileBytes = readFixture(fileName)
  return createTestContext(adapters)
}

function readProjectRecords({ database }: TestContext) {
  return database.runRead(async (executor) => {
    const [project] = await listProjects(executor)
    return getExportedRecords(executor, project?.id ?? "")
  })
}

function readSchema({ adapters }: TestContext) {
  return adapters.sqlDriver.selectRows("SELECT sql FROM sqlite_schema ORDER BY name")
}

describe.each(["database-v1.db"])("%s", (fileName) => {
  test("opens with all its records", async () => {
    expect(await readProjectRecords(await openDatabaseFixture(fileName))).toMatchObject(
      EXPECTED_RECORDS,
    )
  })

  test("opens with its settings", async () => {
    const { database } = await openDatabaseFixture(fileName)

    expect((await database.runRead(getSettings)).sender?.name).toBe("Anna Berger")
  })

  test("migrates to the schema of a new installation", async () => {
    expect(readSchema(await openDatabaseFixture(fileName))).toEqual(
      readSchema(await createTestContext()),
    )
  })
})

test.each(["project-v1.zip", "backup-v1.zip"])(
  "%s imports with all its records and files",
  async (fileName) => {
    const context = await createSecondDevice()

    await importBytes(context, readFixture(fileName))

    expect(await readProjectRecords(context)).toMatchObject(EXPECTED_RECORDS)
    expect((await checkStorage(context)).faultyAttachments).toEqual([])
  },
)
