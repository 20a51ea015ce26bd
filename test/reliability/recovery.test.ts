import { Buffer } from "node:buffer"

import { deleteProject } from "@/database/repositories/project-repository"
import { createTemporaryUri } from "@/services/files/file-locations"
import { exportDataFiles } from "@/services/recovery/export-data-files"
import { completeRequestedQuarantine, requestQuarantine } from "@/services/recovery/quarantine"
import { classifyStartupError } from "@/services/recovery/startup-failure"
import { startApp } from "@/services/start-app"
import { listZipPaths } from "@test/archive-actions"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { readDataState } from "@test/data-state"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { corruptPage, corruptTablePage } from "@test/fixtures/damaged-database-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { runWithFault } from "@test/reliability/fault-injection"

const DATA_PATHS = ["attachments/a.jpg", "baufolio.db", "baufolio.db-wal", "staging/b.jpg"]

async function createDeviceWithDataFiles() {
  const context = await createTestContext()
  const { fileStore } = context.adapters
  for (const path of DATA_PATHS)
    fileStore.setFileBytes(fileStore.dataDirectoryUri + path, Buffer.from(path))
  return context
}

function listDataPaths({ adapters: { fileStore } }: TestContext) {
  return fileStore.listFilePaths(fileStore.dataDirectoryUri)
}

test.each<[string, string, (context: TestContext) => unknown]>([
  ["an overwritten header", "damaged", (context) => corruptPage(context, 1)],
  ["a damaged settings table", "damaged", (context) => corruptTablePage(context, "settings")],
  [
    "schema version 99",
    "newer_version",
    ({ adapters }) => adapters.sqlDriver.selectRows("PRAGMA user_version = 99"),
  ],
  [
    "a failing migration",
    "migration_failed",
    ({ adapters }) => adapters.sqlDriver.selectRows("PRAGMA user_version = 0"),
  ],
  [
    "a full disk",
    "other",
    ({ adapters }) => adapters.sqlDriver.failNextStatement(/./, "database or disk is full"),
  ],
])("a launch with %s fails as %s and deletes no file", async (_, expectedFailure, breakDevice) => {
  const context = await createDeviceWithDataFiles()
  await breakDevice(context)

  expect(await startApp(context.adapters).catch(classifyStartupError)).toBe(expectedFailure)
  expect(listDataPaths(context)).toEqual(DATA_PATHS)
})

test("a launch deletes an interrupted export even when the database does not open", async () => {
  const { adapters } = await createTestContext()
  const exportUri = createTemporaryUri(adapters, "Backup.zip")
  adapters.fileStore.setFileBytes(exportUri, new Uint8Array(100))
  adapters.sqlDriver.failNextStatement(/./, "database or disk is full")

  await expect(startApp(adapters)).rejects.toThrow()

  expect(adapters.fileStore.hasFile(exportUri)).toBe(false)
})

test("a deletion whose commit and rollback both fail keeps its files", async () => {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  await createPhotoFixture(context, projectId)
  const stateBefore = readDataState(context.adapters)
  context.adapters.sqlDriver.interceptor = (sql) => {
    if (sql === "COMMIT" || sql === "ROLLBACK") throw new Error("disk I/O error")
  }

  await expect(
    context.runWrite((transaction) => deleteProject(transaction, projectId)),
  ).rejects.toThrow()
  context.adapters.sqlDriver.interceptor = null
  await startApp(context.adapters)

  expect(readDataState(context.adapters)).toEqual(stateBefore)
})

test("a quarantine that is killed at any step is completed by the next launch", async () => {
  let outcome = "killed"
  for (let stepIndex = 0; outcome === "killed"; stepIndex += 1) {
    const context = await createDeviceWithDataFiles()
    const { adapters } = context
    await requestQuarantine(adapters)

    const fault = { kind: "process death", stepIndex } as const
    const run = await runWithFault(
      context,
      () => completeRequestedQuarantine(adapters.fileStore),
      fault,
    )
    await startApp(adapters)

    outcome = run.outcome
    const paths = listDataPaths(context).map((path) => path.replace(/[0-9a-f-]{36}/, "UUID"))
    expect(paths.sort()).toEqual([
      "quarantine/UUID-baufolio.db",
      "quarantine/UUID-baufolio.db-wal",
      "quarantine/a.jpg",
      "quarantine/b.jpg",
    ])
  }
})

test("the data files are exported without opening the database", async () => {
  const context = await createDeviceWithDataFiles()
  await corruptPage(context, 1)

  const { uri } = await exportDataFiles(context.adapters, ["attachments/", "", "staging/"])

  expect(await listZipPaths(context.adapters.fileStore.getFileBytes(uri))).toEqual(DATA_PATHS)
})
