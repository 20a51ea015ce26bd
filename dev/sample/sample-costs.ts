import { saveCostItem } from "@/database/repositories/cost-item-repository"
import type { CostItem } from "@/domain/entities/cost-item"

import {
  getSampleDate,
  runBackdatedTransaction,
  SAMPLE_VAT_BP,
  type SampleContext,
} from "./sample-context"
import { addSampleReceipt, type ReceiptDefinition } from "./sample-receipt"

const COSTS: (ReceiptDefinition & Pick<CostItem, "category">)[] = [
  {
    description: { en: "Building permit fee", de: "Gebühr Baugenehmigung" },
    category: "additional",
    day: -175,
    netCents: 1_860_00,
    vatBp: 0,
    issuer: { name: "Stadt Lindenau", address: "Rathausplatz 1, Lindenau" },
    number: "BG-0419",
  },
  {
    description: { en: "Survey and setting out", de: "Vermessung und Absteckung" },
    category: "additional",
    day: -152,
    netCents: 2_150_00,
    vatBp: SAMPLE_VAT_BP,
    issuer: { name: "Vermessung Krüger", address: "Feldstraße 2, Oberried" },
    number: "V-884",
  },
  {
    description: { en: "Dehumidifier hire", de: "Miete Bautrockner" },
    category: "misc",
    day: -6,
    netCents: 312_00,
    vatBp: SAMPLE_VAT_BP,
    issuer: { name: "Mietpark Lindenau", address: "Industriering 4, Lindenau" },
    number: "M-20517",
  },
]

export async function addSampleCosts(context: SampleContext): Promise<void> {
  for (const cost of COSTS) {
    const ownerId = await runBackdatedTransaction(context, cost.day, (transaction) =>
      saveCostItem(transaction, null, {
        projectId: context.projectId,
        tradeId: null,
        title: cost.description[context.language],
        category: cost.category,
        netCents: cost.netCents,
        vatBp: cost.vatBp,
        vatAdjustmentCents: 0,
        date: getSampleDate(context, cost.day),
        note: null,
      }),
    )
    await addSampleReceipt(context, { ownerType: "cost", ownerId }, cost)
  }
}
