import type { Signature } from "@/domain/entities/diary-entry"
import { buildCurvePathData, scalePoints, type VectorGraphic } from "@/domain/vector-graphic"

const SIGNATURE_WIDTH = 500
const SIGNATURE_HEIGHT = 300
const SIGNATURE_STROKE_WIDTH = 4

/** The pad has this ratio on every device, because the stored points are fractions of it. */
export const SIGNATURE_ASPECT_RATIO = SIGNATURE_WIDTH / SIGNATURE_HEIGHT

export function buildSignatureGraphic(signature: Signature, color: string): VectorGraphic {
  const paths = signature.map((stroke) => ({
    pathData: buildCurvePathData(scalePoints(stroke, SIGNATURE_WIDTH, SIGNATURE_HEIGHT)),
    color,
    strokeWidth: SIGNATURE_STROKE_WIDTH,
  }))
  return { width: SIGNATURE_WIDTH, height: SIGNATURE_HEIGHT, paths }
}
