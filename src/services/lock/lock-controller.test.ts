import type { AuthenticationResult } from "@/device/authenticator"
import { createLockController, type LockController } from "@/services/lock/lock-controller"
import { createFakeAdapters, type FakeAdapters } from "@test/fakes/create-fake-adapters"

const PROMPT = { message: "Unlock", cancelLabel: "Cancel" }

let adapters: FakeAdapters

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve))
}

async function startController({ isLocked }: { isLocked: boolean }): Promise<LockController> {
  const controller = createLockController(adapters, isLocked)
  controller.monitorLifecycle(PROMPT)
  await flushPromises()
  return controller
}

async function simulateBackground(durationMs: number): Promise<void> {
  adapters.appLifecycle.setState("background")
  adapters.clock.advanceTime(durationMs)
  adapters.appLifecycle.setState("active")
  await flushPromises()
}

/** Returns the function that ends the next prompt. */
function deferNextPrompt(): (result: AuthenticationResult) => Promise<void> {
  let resolvePrompt: (result: AuthenticationResult) => void
  adapters.authenticator.queueResult(new Promise((resolve) => (resolvePrompt = resolve)))
  return async (result) => {
    resolvePrompt(result)
    await flushPromises()
  }
}

beforeEach(() => {
  adapters = createFakeAdapters()
  adapters.authenticator.defaultResult = "cancelled"
})

describe("at launch", () => {
  test.each([
    ["success", false],
    ["cancelled", true],
    ["failed", true],
  ] as const)("the prompt result %s leaves isLocked %s", async (result, expectedIsLocked) => {
    adapters.authenticator.queueResult(result)

    const controller = await startController({ isLocked: true })

    expect(controller.getState().isLocked).toBe(expectedIsLocked)
  })

  test("an authenticator error keeps the app locked", async () => {
    jest.spyOn(adapters.authenticator, "getEnrollmentLevel").mockRejectedValue(new Error("EIO"))

    const controller = await startController({ isLocked: true })

    expect(controller.getState()).toMatchObject({ isLocked: true, lastOutcome: "failed" })
  })

  test("the prompt waits until the app is active", async () => {
    adapters.appLifecycle.setState("inactive")
    await startController({ isLocked: true })
    expect(adapters.authenticator.prompts).toEqual([])

    adapters.appLifecycle.setState("active")
    await flushPromises()

    expect(adapters.authenticator.prompts).toEqual([PROMPT])
  })

  test("the passcode is still required after all biometrics are removed", async () => {
    adapters.authenticator.enrollmentLevel = "passcode"
    const controller = await startController({ isLocked: true })
    expect(controller.getState().isLocked).toBe(true)

    adapters.authenticator.queueResult("success")
    await controller.authenticateUser(PROMPT)

    expect(controller.getState().isLocked).toBe(false)
  })

  test("a device without a passcode unlocks", async () => {
    adapters.authenticator.enrollmentLevel = "none"

    const controller = await startController({ isLocked: true })

    expect(controller.getState()).toMatchObject({ isLocked: false, lastOutcome: "no_passcode" })
  })
})

describe("on return from the background", () => {
  test.each([
    [59_999, false],
    [60_000, true],
  ])("%i ms leave isLocked %s", async (durationMs, expectedIsLocked) => {
    const controller = await startController({ isLocked: false })

    await simulateBackground(durationMs)

    expect(controller.getState().isLocked).toBe(expectedIsLocked)
  })

  test("separate short intervals do not add up", async () => {
    const controller = await startController({ isLocked: false })

    await simulateBackground(40_000)
    await simulateBackground(40_000)

    expect(controller.getState().isLocked).toBe(false)
  })

  test.each([
    ["the system time was set back", 1000, new Date(2027, 2, 15, 11)],
    ["only the monotonic time passed the timeout", 60_000, new Date(2027, 2, 15, 12, 0, 5)],
    ["the monotonic time paused during sleep", 0, new Date(2027, 2, 15, 13)],
  ])("it locks when %s", async (_condition, monotonicElapsedMs, systemTime) => {
    const controller = await startController({ isLocked: false })

    adapters.appLifecycle.setState("background")
    adapters.clock.advanceTime(monotonicElapsedMs)
    adapters.clock.setCurrentTime(systemTime)
    adapters.appLifecycle.setState("active")

    expect(controller.getState().isLocked).toBe(true)
  })

  test("a cancelled prompt is not repeated after a short interval", async () => {
    await startController({ isLocked: true })

    await simulateBackground(1000)

    expect(adapters.authenticator.prompts).toHaveLength(1)
  })

  test("a cancelled prompt is repeated after the timeout", async () => {
    await startController({ isLocked: true })

    await simulateBackground(60_000)

    expect(adapters.authenticator.prompts).toHaveLength(2)
  })

  test("it does not lock after monitoring has stopped", async () => {
    const controller = createLockController(adapters, false)
    const stopMonitoring = controller.monitorLifecycle(PROMPT)

    stopMonitoring()
    await simulateBackground(60_000)

    expect(controller.getState().isLocked).toBe(false)
  })
})

describe("while a prompt is open", () => {
  test("time on Android's passcode screen does not lock the app again", async () => {
    const endPrompt = deferNextPrompt()
    const controller = await startController({ isLocked: true })

    adapters.appLifecycle.setState("background")
    adapters.clock.advanceTime(90_000)
    await endPrompt("success")
    adapters.appLifecycle.setState("active")

    expect(controller.getState().isLocked).toBe(false)
  })

  test("leaving the app during an export prompt still locks it", async () => {
    const controller = await startController({ isLocked: false })
    const endPrompt = deferNextPrompt()
    void controller.authenticateUser(PROMPT)

    await simulateBackground(60_000)
    await endPrompt("cancelled")

    expect(controller.getState().isLocked).toBe(true)
  })

  test("a return from Android's passcode screen opens no second prompt", async () => {
    deferNextPrompt()
    await startController({ isLocked: true })

    await simulateBackground(1000)

    expect(adapters.authenticator.prompts).toHaveLength(1)
  })

  test("a retry after a return from the background replaces a prompt that never ends", async () => {
    deferNextPrompt()
    const controller = await startController({ isLocked: true })
    await simulateBackground(1000)

    adapters.authenticator.queueResult("success")
    void controller.authenticateUser(PROMPT)
    await flushPromises()

    expect(controller.getState().isLocked).toBe(false)
  })

  test("a second call opens no second prompt", async () => {
    const controller = await startController({ isLocked: false })

    await Promise.all([controller.authenticateUser(PROMPT), controller.authenticateUser(PROMPT)])

    expect(adapters.authenticator.prompts).toHaveLength(1)
  })
})
