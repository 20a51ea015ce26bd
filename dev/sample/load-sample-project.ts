import { saveProject } from "@/database/repositories/project-repository"
import type { Language } from "@/domain/entities/settings"
import type { ServiceContext } from "@/services/service-context"

import { getSampleDate, SAMPLE_VAT_BP } from "./sample-context"
import { addSampleContractors } from "./sample-contractors"
import { addSampleCosts } from "./sample-costs"
import { addSampleDefects } from "./sample-defects"
import { addSampleDiary } from "./sample-diary"
import { addSampleDocuments, addSampleDrawing } from "./sample-documents"
import { addSampleInvoices } from "./sample-invoices"
import { addSampleSchedule } from "./sample-schedule"

/** Adds a house that is five months into its construction. */
export async function loadSampleProject(
  serviceContext: ServiceContext,
  language: Language,
): Promise<void> {
  const projectId = await serviceContext.database.runTransaction((transaction) =>
    saveProject(transaction, null, {
      name: { en: "Birkenweg family house", de: "Einfamilienhaus Birkenweg" }[language],
      client: { en: "Miriam and Jonas Hartmann", de: "Miriam und Jonas Hartmann" }[language],
      siteAddress: "Birkenweg 12, Lindenau",
      startDate: getSampleDate(serviceContext, -150),
      plannedEndDate: getSampleDate(serviceContext, 95),
      status: "active",
      defaultVatBp: SAMPLE_VAT_BP,
      currency: "EUR",
    }),
  )
  const context = { ...serviceContext, language, projectId }

  const contractors = await addSampleContractors(context)
  const drawingId = await addSampleDrawing(context)
  await addSampleSchedule(context, contractors)
  await addSampleInvoices(context, contractors)
  await addSampleCosts(context)
  await addSampleDefects(context, contractors, drawingId)
  await addSampleDiary(context, contractors)
  await addSampleDocuments(context)
}
