import { z } from "zod"

import {
  MAX_AMOUNT_CENTS,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_VAT_ADJUSTMENT_CENTS,
  MAX_VAT_BP,
} from "@/domain/limits"

export const idSchema = z.uuid()
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH)
export const longTextSchema = z.string().min(1).max(MAX_LONG_TEXT_LENGTH)
export const calendarDateSchema = z.iso.date()
export const instantSchema = z.iso.datetime()
export const countSchema = z.int().min(0)
export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS)
export const vatBpSchema = z.int().min(0).max(MAX_VAT_BP)
export const vatAdjustmentCentsSchema = z
  .int()
  .min(-MAX_VAT_ADJUSTMENT_CENTS)
  .max(MAX_VAT_ADJUSTMENT_CENTS)

/** A position from 0 to 1 along the width or height of an image. */
export const fractionSchema = z.number().min(0).max(1)
export const fractionPointSchema = z.object({ x: fractionSchema, y: fractionSchema })
