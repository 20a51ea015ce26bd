import type { TestContext } from "@test/create-test-context"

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
