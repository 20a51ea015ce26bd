import { act, screen, waitFor } from "@testing-library/react-native"
import { BackHandler } from "react-native"

import { updateSettings } from "@/database/repositories/settings-repository"
import { createTestContext } from "@test/create-test-context"
import { createFakeAdapters, type FakeAdapters } from "@test/fakes/create-fake-adapters"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, pressButton, toggleSwitch } from "@test/user-actions"

async function createAdaptersWithLock(): Promise<FakeAdapters> {
  const context = await createTestContext()
  await createProjectFixture(context)
  await context.runWrite((transaction) => updateSettings(transaction, { lockEnabled: true }))
  return context.adapters
}

async function simulateBackground(adapters: FakeAdapters, durationMs: number): Promise<void> {
  await act(() => adapters.appLifecycle.setState("background"))
  adapters.clock.advanceTime(durationMs)
  await act(() => adapters.appLifecycle.setState("active"))
}

test("no project text is rendered after cancelling the prompt, leaving and returning", async () => {
  const adapters = await createAdaptersWithLock()
  adapters.authenticator.queueResult("cancelled")
  await renderApp(adapters)

  await simulateBackground(adapters, 5000)

  expect(screen.getByText("Baufolio is locked")).toBeOnTheScreen()
  expect(screen.queryByText("Haus Lindenweg", { includeHiddenElements: true })).toBeNull()
})

test("a retry unlocks after a failed attempt", async () => {
  const adapters = await createAdaptersWithLock()
  adapters.authenticator.queueResult("failed")
  await renderApp(adapters)
  await screen.findByText(/Try again, or use your device passcode/)

  await pressButton("Unlock")

  expect(await screen.findByRole("button", { name: "Haus Lindenweg" })).toBeOnTheScreen()
})

test("a half-filled form is hidden by the lock and returns after unlocking", async () => {
  const adapters = await renderApp(await createAdaptersWithLock())
  await pressButton("New project")
  await fillField("Client", "Familie Roth")

  adapters.authenticator.queueResult("cancelled")
  await simulateBackground(adapters, 60_000)
  expect(screen.queryByLabelText("Client")).toBeNull()
  await pressButton("Unlock")

  expect(await screen.findByLabelText("Client")).toHaveDisplayValue("Familie Roth")
})

test("the content is covered in the background and in the app switcher", async () => {
  const adapters = await renderApp(await createAdaptersWithLock())
  await screen.findByRole("button", { name: "Haus Lindenweg" })

  await act(() => adapters.appLifecycle.setState("background"))

  expect(screen.getByTestId("privacy-cover")).toBeOnTheScreen()
  expect(adapters.screenPrivacy.isProtectionEnabled).toBe(true)
})

test("Back leaves the locked app", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener")
  const exitApp = jest.spyOn(BackHandler, "exitApp")
  const adapters = await createAdaptersWithLock()
  adapters.authenticator.queueResult("cancelled")
  await renderApp(adapters)

  const isHandled = addBackListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 })

  expect(isHandled).toBe(true)
  expect(exitApp).toHaveBeenCalledTimes(1)
})

test("a device without a passcode opens with a notice", async () => {
  const adapters = await createAdaptersWithLock()
  adapters.authenticator.enrollmentLevel = "none"

  await renderApp(adapters)

  expect(await screen.findByRole("button", { name: "Haus Lindenweg" })).toBeOnTheScreen()
  expect(screen.getByText("Opened without the lock")).toBeOnTheScreen()
})

describe("the lock's switch", () => {
  test("turns on after authentication", async () => {
    const { authenticator } = await renderApp()
    await pressButton("Settings")

    await toggleSwitch("Biometric lock")

    await screen.findByRole("switch", { name: "Biometric lock", checked: true })
    expect(authenticator.prompts).toMatchObject([{ message: "Confirm to change the lock" }])
  })

  test("stays on when the prompt is cancelled", async () => {
    const { authenticator, sqlDriver } = await renderApp(await createAdaptersWithLock())
    await pressButton("Settings")
    authenticator.queueResult("cancelled")

    await toggleSwitch("Biometric lock")
    await waitFor(() => expect(authenticator.prompts).toHaveLength(2))

    expect(sqlDriver.selectRows("SELECT value FROM settings WHERE key = 'lockEnabled'")).toEqual([
      ["true"],
    ])
  })

  test("is hidden on a device without biometrics", async () => {
    const adapters = createFakeAdapters()
    adapters.authenticator.enrollmentLevel = "passcode"
    await renderApp(adapters)

    await pressButton("Settings")
    await screen.findByRole("button", { name: "Language" })

    expect(screen.queryByRole("switch", { name: "Biometric lock" })).toBeNull()
  })

  test("remains for an enabled lock after biometrics are removed", async () => {
    const adapters = await createAdaptersWithLock()
    adapters.authenticator.enrollmentLevel = "passcode"
    await renderApp(adapters)

    await pressButton("Settings")

    expect(await screen.findByRole("switch", { name: "Biometric lock" })).toBeChecked()
  })
})
