import { createTestContext, type TestContext } from "@test/create-test-context"
import { createFakeAdapters } from "@test/fakes/create-fake-adapters"

/** Closes `template`, and returns a function that opens a new device with the same data. */
export async function createDeviceFactory(template: TestContext) {
  const { fileStore, sqlDriver } = template.adapters
  await template.database.close()
  return () => {
    const adapters = createFakeAdapters({ uuidSeed: 3 })
    adapters.sqlDriver.fileBytes = sqlDriver.fileBytes
    for (const path of fileStore.listFilePaths(fileStore.dataDirectoryUri)) {
      const uri = fileStore.dataDirectoryUri + path
      adapters.fileStore.setFileBytes(uri, fileStore.getFileBytes(uri))
    }
    return createTestContext(adapters)
  }
}
