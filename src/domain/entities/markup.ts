import { z } from "zod"

import { fractionPointSchema } from "@/domain/entities/column-schemas"

export const MARKUP_TOOLS = ["arrow", "circle", "freehand"] as const
export type MarkupTool = (typeof MARKUP_TOOLS)[number]

export const MARKUP_COLORS = ["red", "yellow", "blue", "white"] as const
export type MarkupColor = (typeof MARKUP_COLORS)[number]

export const markupShapeSchema = z.object({
  tool: z.enum(MARKUP_TOOLS),
  color: z.enum(MARKUP_COLORS),
  /** An arrow or circle has the start and end point of the drag; freehand has every point. */
  points: z.array(fractionPointSchema).min(2),
})
export type MarkupShape = z.infer<typeof markupShapeSchema>
