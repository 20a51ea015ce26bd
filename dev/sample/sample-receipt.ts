import { parseCalendarDate } from "@/domain/calendar-date"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import { calculateVatCents } from "@/domain/money"

import { renderReceipt } from "../pictures/receipt"
import {
  addSamplePhoto,
  getSampleDate,
  type LocalizedText,
  type SampleContext,
} from "./sample-context"

const LABELS = {
  en: { invoice: "Invoice", net: "Net", vat: "VAT", total: "Total" },
  de: { invoice: "Rechnung", net: "Netto", vat: "MwSt.", total: "Gesamt" },
}

export interface ReceiptDefinition {
  issuer: { name: string; address: string }
  number: string
  day: number
  description: LocalizedText
  netCents: number
  vatBp: number
}

export async function addSampleReceipt(
  context: SampleContext,
  owner: Pick<AttachmentTarget, "ownerType" | "ownerId">,
  { issuer, number, day, description, netCents, vatBp }: ReceiptDefinition,
): Promise<void> {
  const { language } = context
  const labels = LABELS[language]
  const euroFormat = new Intl.NumberFormat(language, { style: "currency", currency: "EUR" })
  const vatCents = calculateVatCents(netCents, vatBp)
  const image = await renderReceipt({
    issuerName: issuer.name,
    issuerAddress: issuer.address,
    heading: `${labels.invoice} ${number}`,
    dateText: parseCalendarDate(getSampleDate(context, day)).toLocaleDateString(language, {
      dateStyle: "long",
    }),
    description: description[language],
    amountRows: [
      [labels.net, euroFormat.format(netCents / 100)],
      [`${labels.vat} ${vatBp / 100}%`, euroFormat.format(vatCents / 100)],
      [labels.total, euroFormat.format((netCents + vatCents) / 100)],
    ],
  })
  await addSamplePhoto(context, { ...owner, kind: "receipt" }, day, image)
}
