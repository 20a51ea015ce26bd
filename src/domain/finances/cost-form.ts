import type { z } from "zod"

import type { CostCategory, CostItemInput } from "@/domain/entities/cost-item"
import type { Project } from "@/domain/entities/project"
import {
  buildAmountFormValues,
  buildEmptyAmountFormValues,
  type AmountFormValues,
} from "@/domain/finances/amount-form-values"
import { createReaderSchema } from "@/domain/finances/field-reader"
import { readAmountFields } from "@/domain/finances/read-amount-fields"
import {
  createRequiredNameField,
  optionalLongTextField,
  requiredDateField,
} from "@/domain/form-fields"
import { calculateGrossCents } from "@/domain/money"

const titleField = createRequiredNameField("finances.errors.titleRequired")

export type CostFormValues = AmountFormValues & {
  title: string
  category: CostCategory
  tradeId: string
  date: string
  note: string
}

export function buildNewCostFormValues(
  project: Project,
  today: string,
  locale: string,
): CostFormValues {
  return {
    ...buildEmptyAmountFormValues(project.defaultVatBp, locale),
    title: "",
    category: "additional",
    tradeId: "",
    date: today,
    note: "",
  }
}

export function buildCostFormValues(costItem: CostItemInput, locale: string): CostFormValues {
  return {
    ...buildAmountFormValues(costItem, locale),
    title: costItem.title,
    category: costItem.category,
    tradeId: costItem.tradeId ?? "",
    date: costItem.date,
    note: costItem.note ?? "",
  }
}

export function createCostFormSchema(
  projectId: string,
  locale: string,
): z.ZodType<CostItemInput, CostFormValues> {
  return createReaderSchema(locale, (values: CostFormValues, reader) => {
    const { furtherVatLines, ...amount } = readAmountFields(values, reader)
    if (calculateGrossCents(amount) < 0) {
      reader.addIssue("vatAdjustment", "finances.errors.negativeGross")
    }
    return {
      ...amount,
      projectId,
      title: reader.readField("title", values.title, titleField) ?? "",
      category: values.category,
      tradeId: values.tradeId || null,
      date: reader.readField("date", values.date, requiredDateField) ?? "",
      note: reader.readField("note", values.note, optionalLongTextField),
    }
  })
}
