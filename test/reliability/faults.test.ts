import { readFileSync } from "node:fs"

import { startApp } from "@/services/start-app"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { listLeftoverFiles, readDataState } from "@test/data-state"
import {
  createDeviceFactory,
  runWithFault,
  type FaultKind,
} from "@test/reliability/fault-injection"
import {
  EXPORT_SCENARIO,
  FAULT_SCENARIOS,
  type FaultScenario,
} from "@test/reliability/fault-scenarios"

async function readStateAfterRestart({ adapters }: TestContext) {
  adapters.sqlDriver.simulateProcessDeath()
  const { context } = await startApp(adapters)
  const state = { ...readDataState(adapters), leftoverFiles: listLeftoverFiles(adapters) }
  await context.database.close()
  return state
}

/** Runs the scenario once without a fault, to learn its steps and the two valid states. */
async function recordScenario({ prepareOperation }: FaultScenario) {
  const template = await createTestContext()
  const runOperation = await prepareOperation(template)
  const createDevice = await createDeviceFactory(template)
  const stateBefore = await readStateAfterRestart(await createDevice())

  const context = await createDevice()
  const { outcome, steps } = await runWithFault(context, runOperation, null)
  const stateAfter = await readStateAfterRestart(context)
  return { createDevice, runOperation, outcome, steps, stateBefore, stateAfter }
}

describe.each(FAULT_SCENARIOS)("$name", (scenario) => {
  let recording: Awaited<ReturnType<typeof recordScenario>>

  beforeAll(async () => {
    recording = await recordScenario(scenario)
  })

  test("without a fault, every row has its file and no file is left over", () => {
    const { outcome, stateAfter } = recording

    expect(outcome).toBe("resolved")
    expect(Object.values(stateAfter.fileDigests).flat()).not.toContain("missing")
    expect(stateAfter.leftoverFiles).toEqual([])
  })

  test.each<FaultKind>(["error", "process death"])(
    "an injected %s gives the old state at each step up to COMMIT, and the new state after it",
    async (kind) => {
      const { createDevice, runOperation, steps, stateBefore, stateAfter } = recording
      for (const [stepIndex, step] of steps.entries()) {
        const context = await createDevice()

        await runWithFault(context, runOperation, { kind, stepIndex })

        const expectedState = stepIndex > steps.indexOf("COMMIT") ? stateAfter : stateBefore
        expect({ step, ...(await readStateAfterRestart(context)) }).toEqual({
          step,
          ...expectedState,
        })
      }
    },
  )

  test("docs/reliability.md states the number of fault points", () => {
    const tableRowPattern = new RegExp(`^\\| ${scenario.name} +\\| +(\\d+) `, "m")

    const documentedCount = tableRowPattern.exec(readFileSync("docs/reliability.md", "utf8"))?.[1]

    expect(Number(documentedCount)).toBe(recording.steps.length)
  })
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
