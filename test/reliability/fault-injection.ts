import { createTestContext, type TestContext } from "@test/create-test-context"
import { createFakeAdapters } from "@test/fakes/create-fake-adapters"

export type FaultKind = "error" | "process death"

export interface Fault {
  kind: FaultKind
  /** The fault replaces this file operation or SQL statement, counted from 0. */
  stepIndex: number
}

export interface FaultRun {
  outcome: "resolved" | "rejected" | "killed"
  /** A description of each step that the operation reached. */
  steps: string[]
}

/** Closes `template`, and returns a function that opens a new device with the same data. */
export async function createDeviceFactory(template: TestContext) {
  const { fileStore, sqlDriver } = template.adapters
  await template.database.close()
  return () => {
    const adapters = createFakeAdapters({ uuidSeed: 3 })
    adapters.clock.setCurrentDate("2027-03-16")
    adapters.sqlDriver.fileBytes = sqlDriver.fileBytes
    for (const path of fileStore.listFilePaths(fileStore.dataDirectoryUri)) {
      const uri = fileStore.dataDirectoryUri + path
      adapters.fileStore.setFileBytes(uri, fileStore.getFileBytes(uri))
    }
    return createTestContext(adapters)
  }
}

/** A process death suspends the operation forever, so none of its cleanup code runs. */
export function runWithFault(
  context: TestContext,
  runOperation: (context: TestContext) => Promise<unknown>,
  fault: Fault | null,
): Promise<FaultRun> {
  const { fileStore, sqlDriver } = context.adapters
  const steps: string[] = []
  return new Promise((resolve) => {
    function finishRun(outcome: FaultRun["outcome"]) {
      fileStore.interceptor = null
      sqlDriver.interceptor = null
      resolve({ outcome, steps })
    }

    async function interceptStep(description: string) {
      const stepIndex = steps.push(description) - 1
      if (stepIndex !== fault?.stepIndex) return
      if (fault.kind === "error") throw new Error("disk I/O error")
      finishRun("killed")
      await new Promise<never>(() => {})
    }

    fileStore.interceptor = (operation, uri) => interceptStep(`${operation} ${uri}`)
    sqlDriver.interceptor = (sql) => interceptStep(sql.slice(0, 80))
    runOperation(context).then(
      () => finishRun("resolved"),
      () => finishRun("rejected"),
    )
  })
}
