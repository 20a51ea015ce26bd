import { render, screen, waitFor } from "@testing-library/react-native"

import { App } from "@/app"
import { createFakeAdapters, type FakeAdapters } from "@test/fakes/create-fake-adapters"

/**
 * Starts the real app on a fake device and waits for its first screen. To start with data, fill a
 * `createTestContext()` first and pass its adapters; that context's database is closed afterwards.
 */
export async function renderApp(adapters: FakeAdapters = createFakeAdapters()) {
  await render(<App adapters={adapters} />)
  await waitFor(() => screen.getAllByRole("button"))
  return adapters
}

/** Kills the app without letting it write anything, then starts it again on the same device. */
export async function restartApp(adapters: FakeAdapters) {
  adapters.sqlDriver.simulateProcessDeath()
  await screen.unmount()
  await renderApp(adapters)
}
