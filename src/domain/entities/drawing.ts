import { z } from "zod"

import {
  fractionSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "@/domain/entities/column-schemas"

/** One plan page. Its image is the attachment with `ownerType` "drawing" and this `id` as owner. */
export const drawingSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: nameSchema,
  /** The original file, kept as a standalone document. */
  sourceAttachmentId: idSchema.nullable(),
  pageNumber: z.int().min(1).nullable(),
  createdAt: instantSchema,
})
export type Drawing = z.infer<typeof drawingSchema>

export const defectPinSchema = z.object({
  defectId: idSchema,
  drawingId: idSchema,
  xFraction: fractionSchema,
  yFraction: fractionSchema,
})
export type DefectPin = z.infer<typeof defectPinSchema>
export type PinPosition = Pick<DefectPin, "xFraction" | "yFraction">

/** A pin whose defect may not be saved yet. */
export const pinPlacementSchema = defectPinSchema.omit({ defectId: true })
export type PinPlacement = z.infer<typeof pinPlacementSchema>
