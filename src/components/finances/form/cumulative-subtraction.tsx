import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"

import { CalculationPanel } from "@/components/finances/calculation-panel"
import { NegativeDifferenceBanner } from "@/components/finances/form/negative-difference-banner"
import { OutdatedInvoiceBanner } from "@/components/finances/outdated-invoice-banner"
import { SubtractionRows } from "@/components/finances/subtraction-rows"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"

export function CumulativeSubtraction(): ReactElement {
  const { setValue } = useFormContext<InvoiceFormValues>()
  const { project, invoice, billedInvoices, creditNotes } = useInvoicePreview()
  const { currency } = project

  return (
    <>
      <CalculationPanel>
        <SubtractionRows invoice={invoice} billedInvoices={billedInvoices} currency={currency} />
      </CalculationPanel>
      <OutdatedInvoiceBanner
        invoice={invoice}
        billedInvoices={billedInvoices}
        creditNotes={creditNotes}
        currency={currency}
        onRecalculate={() => setValue("savedSubtraction", null)}
      />
      {invoice.totalNetCents < 0 && invoice.kind !== "credit_note" && <NegativeDifferenceBanner />}
    </>
  )
}
