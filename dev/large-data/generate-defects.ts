import type { ProjectRecords } from "@/domain/archive/project-records"
import { addCalendarDays } from "@/domain/calendar-date"
import type { Company } from "@/domain/entities/company"
import { type Defect, DEFECT_STATUSES, type DefectEvent } from "@/domain/entities/defect"

import {
  generateLocation,
  generateRows,
  type GeneratorContext,
  getMorningInstant,
  getRowDate,
} from "./generator-context"

const FAULTS = ["Cracked", "Leaking", "Loose", "Scratched", "Missing", "Uneven", "Damp"]
const BUILDING_PARTS = [
  "window sill",
  "door frame",
  "floor tile",
  "ceiling",
  "pipe joint",
  "socket",
  "handrail",
]

function generateDefect(context: GeneratorContext, company: Company, rowIndex: number): Defect {
  const { getInteger, pickItem } = context
  const date = getRowDate(context, rowIndex)
  return {
    id: context.createUuid(),
    projectId: context.projectId,
    number: rowIndex + 1,
    title: `${pickItem(FAULTS)} ${pickItem(BUILDING_PARTS)}`,
    description: `About ${getInteger(5, 90)} cm from the ${pickItem(BUILDING_PARTS)}.`,
    location: generateLocation(context),
    tradeId: company.tradeId,
    companyId: company.id,
    contactId: null,
    deadline: addCalendarDays(date, getInteger(7, 60)),
    status: pickItem(DEFECT_STATUSES),
    createdAt: getMorningInstant(date),
  }
}

/** One row per status, from "open" up to the defect's own. */
function generateHistory({ createUuid }: GeneratorContext, defect: Defect): DefectEvent[] {
  const statuses = DEFECT_STATUSES.slice(0, DEFECT_STATUSES.indexOf(defect.status) + 1)
  return statuses.map((toStatus, sortIndex) => ({
    id: createUuid(),
    defectId: defect.id,
    sortIndex,
    kind: "status",
    fromStatus: statuses[sortIndex - 1] ?? null,
    toStatus,
    fromValue: null,
    toValue: null,
    comment: null,
    at: defect.createdAt,
  }))
}

export function generateDefects(
  context: GeneratorContext,
  companies: Company[],
): Pick<ProjectRecords, "defects" | "defectEvents"> {
  const defects = generateRows(context.recordCount, (rowIndex) =>
    generateDefect(context, context.pickItem(companies), rowIndex),
  )
  return { defects, defectEvents: defects.flatMap((defect) => generateHistory(context, defect)) }
}
