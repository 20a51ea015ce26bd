import { screen } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { pressButton, searchAllProjects } from "@test/user-actions"

test("the result for r-22 opens the second project's Finances tab at the invoice", async () => {
  const context = await createTestContext()
  await createProjectFixture(context)
  const secondProjectId = await createProjectFixture(context, { name: "Kita Nord" })
  await createInvoiceFixture(context, secondProjectId, { number: "R-2291" })
  await renderApp(context.adapters)

  await searchAllProjects("r-22")
  await pressButton("R-2291, Kita Nord")

  expect(await screen.findByRole("heading", { name: "Kita Nord" })).toBeOnTheScreen()
  expect(screen.getByRole("tab", { name: "Finances" })).toBeSelected()
  expect(await screen.findByTestId("target-row")).toHaveTextContent(/R-2291/)
})
