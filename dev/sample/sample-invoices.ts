import { saveInvoice } from "@/database/repositories/invoice-repository"
import {
  buildInvoiceInput,
  type InvoiceInput,
  type PaymentInput,
} from "@/domain/finances/invoice-input"

import {
  getSampleDate,
  type LocalizedText,
  runBackdatedTransaction,
  SAMPLE_VAT_BP,
  type SampleContext,
} from "./sample-context"
import type { Contractor, Contractors } from "./sample-contractors"
import { addSampleReceipt } from "./sample-receipt"

const PAYMENT_TERM_DAYS = 21

interface InvoiceDefinition extends Partial<InvoiceInput> {
  day: number
  description: LocalizedText
}

async function addInvoice(
  context: SampleContext,
  contractor: Contractor,
  { day, description, ...fields }: InvoiceDefinition,
): Promise<string> {
  const input = buildInvoiceInput({
    projectId: context.projectId,
    companyId: contractor.companyId,
    tradeId: contractor.tradeId,
    invoiceDate: getSampleDate(context, day),
    dueDate: getSampleDate(context, day + PAYMENT_TERM_DAYS),
    vatBp: SAMPLE_VAT_BP,
    note: description[context.language],
    ...fields,
  })
  const ownerId = await runBackdatedTransaction(context, day, (transaction) =>
    saveInvoice(transaction, null, input),
  )
  if (input.kind !== "credit_note") {
    await addSampleReceipt(
      context,
      { ownerType: "invoice", ownerId },
      { ...input, issuer: contractor, day, description },
    )
  }
  return ownerId
}

export async function addSampleInvoices(
  context: SampleContext,
  contractors: Contractors,
): Promise<void> {
  function buildPayment(day: number, amountCents: number): PaymentInput {
    return { date: getSampleDate(context, day), amountCents, isRetentionPayout: false }
  }

  await addInvoice(context, contractors.shell, {
    number: "BB-1042",
    kind: "progress",
    day: -128,
    description: { en: "Earthworks and floor slab", de: "Erdarbeiten und Bodenplatte" },
    netCents: 38_000_00,
    cumulativeNetCents: 38_000_00,
    discountBp: 200,
    discountDeadline: getSampleDate(context, -118),
    discountTaken: true,
    payments: [buildPayment(-121, 44_315_60)],
  })
  await addInvoice(context, contractors.shell, {
    number: "BB-1088",
    kind: "progress",
    day: -96,
    description: { en: "Ground floor masonry and ceiling", de: "Mauerwerk und Decke Erdgeschoss" },
    netCents: 46_500_00,
    cumulativeNetCents: 84_500_00,
    payments: [buildPayment(-80, 55_335_00)],
  })
  await addInvoice(context, contractors.shell, {
    number: "BB-1153",
    kind: "final",
    day: -62,
    description: { en: "Upper floor, gables and stairs", de: "Obergeschoss, Giebel und Treppe" },
    netCents: 33_900_00,
    cumulativeNetCents: 118_400_00,
    deductionCents: 420_00,
    deductionReason: { en: "Site power and water", de: "Baustrom und Bauwasser" }[context.language],
    retentionCents: 2_017_05,
    retentionBp: 500,
    retentionDueDate: getSampleDate(context, 1399),
    payments: [buildPayment(-45, 37_903_95)],
  })
  await addInvoice(context, contractors.roof, {
    number: "HA-317",
    day: -40,
    description: { en: "Roof frame, tiles and gutters", de: "Dachstuhl, Eindeckung und Rinnen" },
    netCents: 45_280_00,
    payments: [buildPayment(-30, 30_000_00), buildPayment(-20, 19_000_00)],
  })
  const windowInvoiceId = await addInvoice(context, contractors.windows, {
    number: "R-2291",
    day: -33,
    description: {
      en: "14 triple-glazed windows, fitted",
      de: "14 Fenster, dreifach verglast, montiert",
    },
    netCents: 24_650_00,
    payments: [buildPayment(-14, 28_560_00)],
  })
  await addInvoice(context, contractors.windows, {
    number: "G-0114",
    kind: "credit_note",
    day: -18,
    description: { en: "Roller shutter not supplied", de: "Rollladen nicht geliefert" },
    netCents: 650_00,
    creditedInvoiceId: windowInvoiceId,
    dueDate: null,
  })
  await addInvoice(context, contractors.electrical, {
    number: "EY-0562",
    kind: "progress",
    day: -8,
    description: { en: "First fix wiring", de: "Rohinstallation Elektro" },
    netCents: 9_840_00,
    discountBp: 300,
    discountDeadline: getSampleDate(context, 2),
  })
  await addInvoice(context, contractors.heating, {
    number: "WH-7731",
    kind: "progress",
    day: -3,
    description: { en: "Pipework and underfloor heating", de: "Leitungen und Fußbodenheizung" },
    netCents: 18_200_00,
    discountBp: 200,
    discountDeadline: getSampleDate(context, 11),
  })
}
