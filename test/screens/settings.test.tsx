import { screen, waitFor } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp, restartApp } from "@test/render-app"
import { fillField, pressButton, selectOption } from "@test/user-actions"

async function selectCurrency(currency: string): Promise<void> {
  await pressButton("Settings")
  await pressButton("Currency")
  await selectOption(currency)
}

async function expectDefaultCurrency(expectedCurrency: RegExp): Promise<void> {
  await waitFor(() => {
    expect(screen.getByRole("button", { name: "Currency" })).toHaveTextContent(expectedCurrency)
  })
}

async function openSenderForm(): Promise<void> {
  await pressButton("Settings")
  await pressButton("Sender details")
}

test("a selected language applies at once", async () => {
  await renderApp()
  await pressButton("Settings")

  await pressButton("Language")
  await selectOption("Deutsch")

  expect(await screen.findByRole("button", { name: "Sprache" })).toHaveTextContent(/Deutsch/)
})

test("the currency changes without a question when there are no projects", async () => {
  await renderApp()

  await selectCurrency("CHF")

  await expectDefaultCurrency(/CHF/)
})

test.each([
  ["New projects only", "EUR"],
  ["All projects", "CHF"],
])("answering %j leaves an existing project in %s", async (answer, expectedCurrency) => {
  const context = await createTestContext()
  await createProjectFixture(context)
  const { sqlDriver } = await renderApp(context.adapters)

  await selectCurrency("CHF")
  await screen.findByText(/Amounts are not converted/)
  await pressButton(answer)

  await expectDefaultCurrency(/CHF/)
  expect(sqlDriver.selectRows("SELECT currency FROM projects")).toEqual([[expectedCurrency]])
})

test("saved sender details appear in Settings", async () => {
  await renderApp()
  await openSenderForm()

  await fillField("Name", "Eva Roth")
  await pressButton("Save")

  expect(await screen.findByText("Eva Roth")).toBeOnTheScreen()
})

test("unsaved sender details survive process death", async () => {
  const adapters = await renderApp()
  await openSenderForm()
  await fillField("Company", "Roth Architekten")
  await waitFor(() => expect(adapters.sqlDriver.selectRows("SELECT 1 FROM drafts")).toHaveLength(1))

  await restartApp(adapters)
  await openSenderForm()

  expect(await screen.findByLabelText("Company")).toHaveDisplayValue("Roth Architekten")
})
