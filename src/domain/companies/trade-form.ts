import { z } from "zod"

import { formatAmountInput } from "@/domain/amount-input"
import type { Trade } from "@/domain/entities/trade"
import {
  createAmountField,
  createOptionalField,
  createRequiredNameField,
} from "@/domain/form-fields"
import { isSameName } from "@/domain/search-text"

export type TradeFormValues = { name: string; budget: string }

/** `otherTradeNames` are the names of the project's trades, except the one being edited. */
export function createTradeFormSchema(
  locale: string,
  otherTradeNames: readonly string[],
): z.ZodType<Pick<Trade, "name" | "budgetCents">, TradeFormValues> {
  return z
    .object({
      name: createRequiredNameField("trades.errors.nameRequired").refine(
        (name) => !otherTradeNames.some((otherName) => isSameName(otherName, name)),
        "trades.errors.nameTaken",
      ),
      budget: createOptionalField(createAmountField(locale)),
    })
    .transform(({ name, budget }) => ({ name, budgetCents: budget }))
}

export function buildTradeFormValues(trade: Trade | null, locale: string): TradeFormValues {
  const budgetCents = trade?.budgetCents ?? null
  return {
    name: trade?.name ?? "",
    budget: budgetCents === null ? "" : formatAmountInput(budgetCents, locale),
  }
}
