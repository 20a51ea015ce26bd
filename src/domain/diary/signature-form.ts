import { z } from "zod"

import { signatureSchema } from "@/domain/entities/diary-entry"
import { createRequiredNameField } from "@/domain/form-fields"

export const signatureFormSchema = z.object({
  signerName: createRequiredNameField("diary.errors.signerRequired"),
  // A stroke of one point is a tap, which can be accidental.
  signature: z
    .array(signatureSchema.element)
    .refine(
      (strokes) => strokes.some((points) => points.length > 1),
      "diary.errors.signatureRequired",
    ),
})
