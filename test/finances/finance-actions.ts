import { screen, waitFor } from "@testing-library/react-native"

import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { createTestContext } from "@test/create-test-context"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { openProjectTab, pressButton } from "@test/user-actions"

/** Starts the app on the Finances tab of a project with one fixture invoice per argument. */
export async function renderFinancesTab(...invoices: Partial<InvoiceInput>[]) {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  for (const overrides of invoices) await createInvoiceFixture(context, projectId, overrides)
  await renderApp(context.adapters)
  await openProjectTab("Finances")
  return context.adapters
}

export async function startNewRecord(recordName: "Invoice" | "Cost" | "Electronic invoice") {
  await pressButton("Add invoice or cost")
  await pressButton(recordName)
}

/** Waits until the figure or calculation row `label` shows exactly `expectedAmount`. */
export async function expectAmount(label: string, expectedAmount: string) {
  await waitFor(() =>
    expect(screen.getByLabelText(label)).toHaveTextContent(label + expectedAmount),
  )
}
