import { z } from "zod"

import { DEFECT_EVENT_ACTIONS } from "@/domain/defects/defect-status"
import type { Defect } from "@/domain/entities/defect"
import { pinPlacementSchema, type PinPlacement } from "@/domain/entities/drawing"
import {
  createRequiredNameField,
  optionalDateField,
  optionalIdField,
  optionalLongTextField,
  optionalNameField,
} from "@/domain/form-fields"

export const defectFormSchema = z.object({
  title: createRequiredNameField("defects.errors.titleRequired"),
  description: optionalLongTextField,
  location: optionalNameField,
  tradeId: optionalIdField,
  companyId: optionalIdField,
  contactId: optionalIdField,
  deadline: optionalDateField,
  /** Only for a new defect. A saved defect's pin is changed from its detail screen. */
  pin: pinPlacementSchema.nullable(),
})
export type DefectFormValues = z.input<typeof defectFormSchema>
export type DefectFormInput = z.output<typeof defectFormSchema>

export const defectEventFormSchema = z.object({
  /** No field edits it. It is in the draft, so that the same action can be resumed. */
  action: z.enum(DEFECT_EVENT_ACTIONS),
  comment: optionalLongTextField,
})
export type DefectEventFormValues = z.input<typeof defectEventFormSchema>

export function buildNewDefectFormValues(pin: PinPlacement | null): DefectFormValues {
  return {
    title: "",
    description: "",
    location: "",
    tradeId: "",
    companyId: "",
    contactId: "",
    deadline: "",
    pin,
  }
}

export function buildDefectFormValues(defect: Defect): DefectFormValues {
  return {
    title: defect.title,
    description: defect.description ?? "",
    location: defect.location ?? "",
    tradeId: defect.tradeId ?? "",
    companyId: defect.companyId ?? "",
    contactId: defect.contactId ?? "",
    deadline: defect.deadline ?? "",
    pin: null,
  }
}

/** Returns the values after "Save and next": the location, the assignment and the deadline remain. */
export function buildNextDefectFormValues(savedValues: DefectFormValues): DefectFormValues {
  return { ...savedValues, title: "", description: "", pin: null }
}
