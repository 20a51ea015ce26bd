import { addCalendarDays } from "@/domain/calendar-date"

import { createSeededRandom, type SeededRandom } from "../seeded-random"

export const PROJECT_AGE_DAYS = 3650

export const TRADE_NAMES = [
  "Earthworks",
  "Masonry",
  "Concrete",
  "Scaffolding",
  "Carpentry",
  "Roofing",
  "Windows",
  "Façade",
  "Electrical",
  "Plumbing",
  "Heating",
  "Ventilation",
  "Plastering",
  "Screed",
  "Drywall",
  "Tiling",
  "Painting",
  "Flooring",
  "Metalwork",
  "Landscaping",
]
export const SURNAMES = [
  "Müller",
  "Schäfer",
  "Weiß",
  "Yılmaz",
  "Kowalski",
  "Marino",
  "Novak",
  "Becker",
  "Hoffmann",
  "Sørensen",
  "García",
  "Lehmann",
]
const ROOM_NAMES = [
  "kitchen",
  "bathroom",
  "stairwell",
  "corridor",
  "balcony",
  "bedroom",
  "plant room",
]

export interface GeneratorOptions {
  seed: number
  /** The number of invoices, defects, diary entries, companies and phases, each. */
  recordCount: number
  today: string
  createUuid: () => string
}

export interface GeneratorContext extends GeneratorOptions, SeededRandom {
  projectId: string
}

export function createGeneratorContext(options: GeneratorOptions): GeneratorContext {
  return { ...options, ...createSeededRandom(options.seed), projectId: options.createUuid() }
}

export function generateRows<Row>(rowCount: number, generateRow: (rowIndex: number) => Row): Row[] {
  return Array.from({ length: rowCount }, (_, rowIndex) => generateRow(rowIndex))
}

/** Spreads `recordCount` rows evenly over the project's age. The last row is dated today. */
export function getRowDate({ today, recordCount }: GeneratorContext, rowIndex: number): string {
  return addCalendarDays(today, -Math.floor(PROJECT_AGE_DAYS * (1 - (rowIndex + 1) / recordCount)))
}

export function getMorningInstant(date: string): string {
  return `${date}T09:00:00.000Z`
}

export function generateLocation({ getInteger, pickItem }: GeneratorContext): string {
  return `Level ${getInteger(0, 12)}, ${pickItem(ROOM_NAMES)} ${getInteger(1, 40)}`
}
