import { runWriteTransaction } from "@/services/files/write-transaction"
import { startApp } from "@/services/start-app"
import type { TestContext } from "@test/create-test-context"
import { listLeftoverFiles, readDataState } from "@test/data-state"
import { runWithFault, type FaultKind } from "@test/reliability/fault-injection"
import {
  EXPORT_SCENARIO,
  FAULT_SCENARIOS,
  prepareScenario,
  type FaultScenario,
} from "@test/reliability/fault-scenarios"

async function restartApp({ adapters }: TestContext): Promise<TestContext> {
  adapters.sqlDriver.simulateProcessDeath()
  const { context } = await startApp(adapters)
  return {
    ...context,
    adapters,
    runWrite: (callback) => runWriteTransaction(context, {}, callback),
  }
}

function readState({ adapters }: TestContext) {
  return { ...readDataState(adapters), leftoverFiles: listLeftoverFiles(adapters) }
}

/** Runs the scenario once without a fault, to learn its steps and the two valid states. */
async function recordScenario(scenario: FaultScenario) {
  const { createDevice, runOperation } = await prepareScenario(scenario)
  const context = await createDevice()
  const stateBefore = readState(context)
  const { outcome, steps } = await runWithFault(context, runOperation, null)
  const stateAfter = readState(await restartApp(context))
  return { createDevice, runOperation, outcome, steps, stateBefore, stateAfter }
}

describe.each(FAULT_SCENARIOS)("$name", (scenario) => {
  let recording: Awaited<ReturnType<typeof recordScenario>>

  beforeAll(async () => {
    recording = await recordScenario(scenario)
  })

  test("without a fault, every row has its file and no file is left over", () => {
    const { outcome, steps, stateAfter } = recording

    expect(outcome).toBe("resolved")
    expect(steps).not.toEqual([])
    expect(Object.values(stateAfter.fileDigests).flat()).not.toContain("missing")
    expect(stateAfter.leftoverFiles).toEqual([])
  })

  test.each<FaultKind>(["error", "process death"])(
    "an injected %s gives the old state at each step up to COMMIT, and the new state after it",
    async (kind) => {
      const { createDevice, runOperation, steps, stateBefore, stateAfter } = recording
      let context = await createDevice()
      for (const [stepIndex, step] of steps.entries()) {
        // Before the commit, each run leaves the old state, so the next run can use the same device.
        const isCommitted = steps.slice(0, stepIndex).includes("COMMIT")
        if (isCommitted) context = await createDevice()

        const run = await runWithFault(context, runOperation, { kind, stepIndex })
        context = await restartApp(context)

        expect(run.steps.length).toBeGreaterThan(stepIndex)
        const expectedState = isCommitted ? stateAfter : stateBefore
        expect({ step, ...readState(context) }).toEqual({ step, ...expectedState })
      }
    },
  )
})

test("an error at each write of an export rejects and leaves no file, even before a restart", async () => {
  const { createDevice, runOperation, steps } = await recordScenario(EXPORT_SCENARIO)
  const writeIndexes = steps.flatMap((step, index) => (step.startsWith("write ") ? [index] : []))
  expect(writeIndexes).not.toEqual([])

  for (const stepIndex of writeIndexes) {
    const context = await createDevice()

    const { outcome } = await runWithFault(context, runOperation, { kind: "error", stepIndex })

    expect(outcome).toBe("rejected")
    expect(listLeftoverFiles(context.adapters)).toEqual([])
    expect(context.adapters.fileStore.openHandleCount).toBe(0)
  }
})
