import { screen } from "@testing-library/react-native"

import { expectAmount, renderFinancesTab, startNewRecord } from "@test/finances/finance-actions"
import { encodeText, UBL_INVOICE_XML } from "@test/fixtures/e-invoices/e-invoice-files"
import { restartApp } from "@test/render-app"
import { openProjectTab, pressButton, selectOption } from "@test/user-actions"

/** Gross 1,297.00, of which 297.00 are prepaid. */
const PREPAID_INVOICE_XML = UBL_INVOICE_XML.replace(
  "0.00</cbc:PrepaidAmount>",
  "297.00</cbc:PrepaidAmount>",
).replace("1297.00</cbc:PayableAmount>", "1000.00</cbc:PayableAmount>")

async function importInvoice(xml: string) {
  const adapters = await renderFinancesTab()
  adapters.documentPicker.queueDocument({ fileName: "invoice.xml", bytes: encodeText(xml) })
  await startNewRecord("Electronic invoice")
  return adapters
}

test("a prepayment has to be explained before the invoice is saved", async () => {
  await importInvoice(PREPAID_INVOICE_XML)
  await screen.findByText("The file states a prepayment of €297.00. What was it?")
  await pressButton("Save")
  await screen.findByText("Choose one, so that nothing is counted twice.")

  await selectOption("A payment on this invoice")
  await pressButton("Save")

  expect(await screen.findByText("€1,000.00 open")).toBeOnTheScreen()
})

test("an amount billed earlier lowers the gross, and both totals are shown before saving", async () => {
  await importInvoice(PREPAID_INVOICE_XML)
  await selectOption("Billed in earlier invoices")
  await pressButton("Save")
  await screen.findByText(
    "Gross is €1,000.00 here; the file states €1,297.00. The file’s total includes the €297.00 that were billed earlier.",
  )

  await pressButton("Save these amounts")

  await expectAmount("Gross total · 1 entry", "€1,000.00")
})

test("an imported invoice is offered again after process death", async () => {
  const adapters = await importInvoice(PREPAID_INVOICE_XML)
  await screen.findByText(/Filled in from invoice.xml/)

  await restartApp(adapters)
  await openProjectTab("Finances")
  await startNewRecord("Electronic invoice")
  await pressButton("Open draft")

  expect(await screen.findByLabelText("Invoice number")).toHaveDisplayValue("00417")
  expect(screen.getByText(/states a prepayment of €297.00/)).toBeOnTheScreen()
})

test("an invoice in another currency is refused with both currencies named", async () => {
  await importInvoice(UBL_INVOICE_XML.replaceAll("EUR", "CHF"))

  expect(await screen.findByText(/is in CHF, but the project is in EUR/)).toBeOnTheScreen()
})
