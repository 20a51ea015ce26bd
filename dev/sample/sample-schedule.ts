import { saveSchedulePhase } from "@/database/repositories/schedule-phase-repository"

import { getSampleDate, type LocalizedText, type SampleContext } from "./sample-context"
import type { ContractorKey, Contractors } from "./sample-contractors"

/** A phase that starts and ends on the same day is a milestone. */
type PhaseDefinition = [
  name: LocalizedText,
  contractorKey: ContractorKey | null,
  startDay: number,
  endDay: number,
  percentDone: number,
]

const PHASES: PhaseDefinition[] = [
  [{ en: "Earthworks and slab", de: "Erdbau und Bodenplatte" }, "shell", -150, -130, 100],
  [{ en: "Masonry", de: "Mauerwerk" }, "shell", -126, -68, 100],
  [{ en: "Roof", de: "Dach" }, "roof", -64, -42, 100],
  [{ en: "Topping-out", de: "Richtfest" }, null, -58, -58, 100],
  [{ en: "Windows", de: "Fenster" }, "windows", -41, -34, 100],
  [{ en: "First fix wiring", de: "Elektro-Rohbau" }, "electrical", -33, -4, 90],
  [{ en: "Plastering", de: "Innenputz" }, "plaster", -21, -6, 100],
  [{ en: "Underfloor heating", de: "Fußbodenheizung" }, "heating", -5, 7, 45],
  [{ en: "Screed", de: "Estrich" }, "plaster", 9, 37, 0],
  [{ en: "Bathrooms", de: "Bäder" }, "heating", 38, 66, 0],
  [{ en: "Painting and floors", de: "Maler und Böden" }, null, 52, 88, 0],
  [{ en: "Handover", de: "Übergabe" }, null, 95, 95, 0],
]

export async function addSampleSchedule(
  context: SampleContext,
  contractors: Contractors,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    for (const [name, contractorKey, startDay, endDay, percentDone] of PHASES) {
      const contractor = contractorKey && contractors[contractorKey]
      await saveSchedulePhase(transaction, null, {
        projectId: context.projectId,
        name: name[context.language],
        tradeId: contractor?.tradeId ?? null,
        companyId: contractor?.companyId ?? null,
        start: getSampleDate(context, startDay),
        end: getSampleDate(context, endDay),
        percentDone,
        milestone: startDay === endDay,
      })
    }
  })
}
