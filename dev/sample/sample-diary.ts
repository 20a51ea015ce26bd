import {
  insertDiaryAddition,
  saveDiaryEntry,
  signDiaryEntry,
} from "@/database/repositories/diary-repository"
import type { Signature } from "@/domain/entities/diary-entry"

import { renderPhoto, type Scene } from "../pictures/canvas-drawing"
import { drawFloorHeating, drawOpenSockets } from "../pictures/detail-scenes"
import { drawFloorSlab, drawMasonry, drawRoofFrame, drawTiledRoof } from "../pictures/site-scenes"
import {
  addSamplePhoto,
  getSampleDate,
  type LocalizedText,
  runBackdatedTransaction,
  type SampleContext,
  SITE_MANAGER_NAME,
} from "./sample-context"
import type { ContractorKey, Contractors } from "./sample-contractors"

interface DiaryDefinition {
  day: number
  weather: LocalizedText
  temperatureC: number
  attendances: [contractorKey: ContractorKey, workerCount: number][]
  workDone: LocalizedText
  incidents?: LocalizedText
  scenes: Scene[]
  isSigned?: boolean
  addition?: LocalizedText
}

const SUNNY = { en: "Sunny", de: "Sonnig" }
const CLOUDY = { en: "Cloudy", de: "Bewölkt" }
const RAIN = { en: "Rain", de: "Regen" }

const ENTRIES: DiaryDefinition[] = [
  {
    day: -136,
    weather: SUNNY,
    temperatureC: 19,
    attendances: [["shell", 5]],
    workDone: {
      en: "Slab reinforcement laid and approved by the structural engineer.",
      de: "Bewehrung der Bodenplatte verlegt und vom Statiker abgenommen.",
    },
    scenes: [drawFloorSlab],
    isSigned: true,
  },
  {
    day: -74,
    weather: CLOUDY,
    temperatureC: 14,
    attendances: [["shell", 4]],
    workDone: {
      en: "East gable built, ring beam shuttered.",
      de: "Ostgiebel gemauert, Ringanker eingeschalt.",
    },
    scenes: [drawMasonry],
  },
  {
    day: -58,
    weather: SUNNY,
    temperatureC: 12,
    attendances: [["roof", 4]],
    workDone: {
      en: "Purlins and rafters set. Topping-out in the afternoon.",
      de: "Pfetten und Sparren gesetzt. Nachmittags Richtfest.",
    },
    scenes: [drawRoofFrame],
  },
  {
    day: -6,
    weather: RAIN,
    temperatureC: 6,
    attendances: [
      ["shell", 2],
      ["plaster", 3],
    ],
    workDone: {
      en: "Plastering finished upstairs. Water inlet exposed.",
      de: "Innenputz im Obergeschoss fertig. Hauseinführung freigelegt.",
    },
    incidents: {
      en: "Site power failed from 10:00 to 11:30.",
      de: "Baustrom von 10:00 bis 11:30 Uhr ausgefallen.",
    },
    scenes: [],
  },
  {
    day: -2,
    weather: CLOUDY,
    temperatureC: 7,
    attendances: [
      ["heating", 3],
      ["electrical", 1],
    ],
    workDone: {
      en: "Floor insulation laid on the ground floor. Sockets moved in the study.",
      de: "Bodendämmung im Erdgeschoss verlegt. Steckdosen im Arbeitszimmer versetzt.",
    },
    scenes: [drawOpenSockets],
    isSigned: true,
    addition: {
      en: "The electrician left at noon.",
      de: "Der Elektriker war nur bis Mittag vor Ort.",
    },
  },
  {
    day: -1,
    weather: SUNNY,
    temperatureC: 9,
    attendances: [
      ["heating", 3],
      ["roof", 2],
    ],
    workDone: {
      en: "Underfloor heating laid in the living room and hall. Downpipes fitted.",
      de: "Fußbodenheizung in Wohnzimmer und Diele verlegt. Fallrohre montiert.",
    },
    scenes: [drawTiledRoof, drawFloorHeating],
  },
]

/** Loops of decreasing height, and an underline. */
function buildSignature(): Signature {
  const loops = Array.from({ length: 160 }, (_, pointIndex) => {
    const progress = pointIndex / 160
    const angle = progress * 44
    const amplitude = 0.2 - 0.13 * progress + 0.07 * Math.cos(angle / 3)
    return {
      x: 0.16 + 0.68 * progress + 0.035 * Math.sin(angle),
      y: 0.45 + amplitude * Math.cos(angle + 0.6),
    }
  })
  return [
    loops,
    [
      { x: 0.2, y: 0.8 },
      { x: 0.85, y: 0.66 },
    ],
  ]
}

async function addEntry(
  context: SampleContext,
  contractors: Contractors,
  entry: DiaryDefinition,
): Promise<void> {
  const { language, projectId } = context
  const { day, addition } = entry
  const attendances = entry.attendances.map(([contractorKey, workerCount]) => {
    const { companyId, name } = contractors[contractorKey]
    return { companyId, companyName: name, workerCount }
  })
  const entryId = await runBackdatedTransaction(context, day, (transaction) =>
    saveDiaryEntry(transaction, null, {
      projectId,
      date: getSampleDate(context, day),
      author: SITE_MANAGER_NAME,
      weather: entry.weather[language],
      temperatureC: entry.temperatureC,
      workers: attendances.reduce((total, { workerCount }) => total + workerCount, 0),
      workDone: entry.workDone[language],
      incidents: entry.incidents?.[language] ?? null,
      attendances,
    }),
  )
  for (const scene of entry.scenes) {
    const owner = { ownerType: "diary", ownerId: entryId, kind: "photo" } as const
    await addSamplePhoto(context, owner, day, await renderPhoto(scene))
  }
  if (entry.isSigned) {
    await runBackdatedTransaction(context, day, (transaction) =>
      signDiaryEntry(transaction, entryId, {
        signerName: SITE_MANAGER_NAME,
        signature: buildSignature(),
      }),
    )
  }
  if (addition) {
    await runBackdatedTransaction(context, day + 1, (transaction) =>
      insertDiaryAddition(transaction, entryId, {
        author: SITE_MANAGER_NAME,
        text: addition[language],
      }),
    )
  }
}

export async function addSampleDiary(
  context: SampleContext,
  contractors: Contractors,
): Promise<void> {
  for (const entry of ENTRIES) await addEntry(context, contractors, entry)
}
