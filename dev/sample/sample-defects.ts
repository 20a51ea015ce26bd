import { setAttachmentMarkup } from "@/database/repositories/attachment-repository"
import { saveDefectPin } from "@/database/repositories/defect-pin-repository"
import { changeDefectStatus, saveDefect } from "@/database/repositories/defect-repository"
import type { DefectAction } from "@/domain/defects/defect-status"
import type { MarkupShape } from "@/domain/entities/markup"

import { renderPhoto, type Scene } from "../pictures/canvas-drawing"
import {
  drawBrokenRoofTile,
  drawDampStain,
  drawFloorHeating,
  drawOpenSockets,
  drawPlasterCrack,
  drawWindowGap,
} from "../pictures/detail-scenes"
import {
  addSamplePhoto,
  getSampleDate,
  type LocalizedText,
  runBackdatedTransaction,
  type SampleContext,
} from "./sample-context"
import type { ContractorKey, Contractors } from "./sample-contractors"

interface DefectDefinition {
  title: LocalizedText
  description: LocalizedText
  location: LocalizedText
  contractorKey: ContractorKey
  day: number
  deadlineDay: number
  scene: Scene
  markup?: MarkupShape[]
  pin?: { xFraction: number; yFraction: number }
  history?: { day: number; action: DefectAction; comment: LocalizedText }[]
}

const DEFECTS: DefectDefinition[] = [
  {
    title: { en: "Broken roof tile", de: "Dachziegel gebrochen" },
    description: {
      en: "The batten is exposed in the fifth row.",
      de: "In der fünften Reihe liegt die Lattung frei.",
    },
    location: { en: "Roof, south side", de: "Dach, Südseite" },
    contractorKey: "roof",
    day: -41,
    deadlineDay: -31,
    scene: drawBrokenRoofTile,
    history: [
      { day: -36, action: "mark_fixed", comment: { en: "Tile replaced.", de: "Ziegel ersetzt." } },
      {
        day: -34,
        action: "accept",
        comment: { en: "Checked from the scaffold.", de: "Vom Gerüst aus geprüft." },
      },
    ],
  },
  {
    title: { en: "Window joint not sealed", de: "Fensterfuge undicht" },
    description: {
      en: "About 40 cm of foam is missing on the right side. There is a noticeable draught.",
      de: "Rechts fehlen etwa 40 cm Dämmschaum. Zugluft ist deutlich spürbar.",
    },
    location: { en: "Kitchen, east window", de: "Küche, Ostfenster" },
    contractorKey: "windows",
    day: -24,
    deadlineDay: -3,
    scene: drawWindowGap,
    markup: [
      {
        tool: "arrow",
        color: "red",
        points: [
          { x: 0.93, y: 0.28 },
          { x: 0.77, y: 0.46 },
        ],
      },
    ],
    pin: { xFraction: 0.85, yFraction: 0.35 },
    history: [
      {
        day: -19,
        action: "start",
        comment: { en: "Fitter booked by phone.", de: "Monteur telefonisch bestellt." },
      },
      {
        day: -13,
        action: "mark_fixed",
        comment: { en: "Reported as done.", de: "Als erledigt gemeldet." },
      },
      {
        day: -10,
        action: "reopen",
        comment: {
          en: "Only taped over. The gap is still there.",
          de: "Nur überklebt. Die Fuge ist weiter offen.",
        },
      },
    ],
  },
  {
    title: { en: "Damp patch at base of wall", de: "Feuchte Stelle am Wandfuß" },
    description: {
      en: "About 1 m wide, next to the water inlet. Check the seal before the screed is laid.",
      de: "Etwa 1 m breit, neben der Hauseinführung. Abdichtung vor dem Estrich prüfen.",
    },
    location: { en: "Utility room", de: "Technikraum" },
    contractorKey: "shell",
    day: -12,
    deadlineDay: -1,
    scene: drawDampStain,
    markup: [
      {
        tool: "circle",
        color: "yellow",
        points: [
          { x: 0.25, y: 0.58 },
          { x: 0.69, y: 0.58 },
        ],
      },
    ],
    pin: { xFraction: 0.77, yFraction: 0.8 },
    history: [
      {
        day: -6,
        action: "start",
        comment: {
          en: "Inlet exposed, dehumidifier running.",
          de: "Einführung freigelegt, Bautrockner läuft.",
        },
      },
    ],
  },
  {
    title: { en: "Sockets 15 cm too low", de: "Steckdosen 15 cm zu tief" },
    description: {
      en: "The plan puts them above the desk.",
      de: "Laut Plan liegen sie über dem Schreibtisch.",
    },
    location: { en: "Study", de: "Arbeitszimmer" },
    contractorKey: "electrical",
    day: -9,
    deadlineDay: 4,
    scene: drawOpenSockets,
    pin: { xFraction: 0.17, yFraction: 0.74 },
    history: [
      { day: -2, action: "mark_fixed", comment: { en: "Boxes moved.", de: "Dosen versetzt." } },
    ],
  },
  {
    title: { en: "Crack in the plaster", de: "Riss im Innenputz" },
    description: {
      en: "Diagonal, about 60 cm long and up to 1 mm wide.",
      de: "Diagonal, etwa 60 cm lang und bis 1 mm breit.",
    },
    location: { en: "Living room, west wall", de: "Wohnzimmer, Westwand" },
    contractorKey: "plaster",
    day: -4,
    deadlineDay: 6,
    scene: drawPlasterCrack,
    markup: [
      {
        tool: "arrow",
        color: "red",
        points: [
          { x: 0.8, y: 0.18 },
          { x: 0.59, y: 0.36 },
        ],
      },
    ],
    pin: { xFraction: 0.17, yFraction: 0.25 },
  },
  {
    title: { en: "Heating pipe clips missing", de: "Heizrohr nicht befestigt" },
    description: { en: "The pipe lifts at the bends.", de: "Das Rohr hebt sich in den Bögen ab." },
    location: { en: "Hall", de: "Diele" },
    contractorKey: "heating",
    day: -1,
    deadlineDay: 3,
    scene: drawFloorHeating,
    pin: { xFraction: 0.54, yFraction: 0.61 },
  },
]

export async function addSampleDefects(
  context: SampleContext,
  contractors: Contractors,
  drawingId: string,
): Promise<void> {
  const { database, language, projectId } = context
  for (const { day, markup = [], pin, history = [], ...defect } of DEFECTS) {
    const { tradeId, companyId, contactId } = contractors[defect.contractorKey]
    const defectId = await runBackdatedTransaction(context, day, (transaction) =>
      saveDefect(transaction, null, {
        projectId,
        tradeId,
        companyId,
        contactId,
        title: defect.title[language],
        description: defect.description[language],
        location: defect.location[language],
        deadline: getSampleDate(context, defect.deadlineDay),
      }),
    )

    const owner = { ownerType: "defect", ownerId: defectId, kind: "photo" } as const
    const photo = await addSamplePhoto(context, owner, day, await renderPhoto(defect.scene))
    await database.runTransaction(async (transaction) => {
      await setAttachmentMarkup(transaction, photo.id, markup)
      if (pin) await saveDefectPin(transaction, { defectId, drawingId, ...pin })
    })

    for (const event of history) {
      await runBackdatedTransaction(context, event.day, (transaction) =>
        changeDefectStatus(transaction, defectId, event.action, event.comment[language]),
      )
    }
  }
}
