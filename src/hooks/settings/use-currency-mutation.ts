import { setCurrencyOfAllProjects } from "@/database/repositories/project-repository"
import { updateSettings } from "@/database/repositories/settings-repository"
import type { Currency } from "@/domain/currency"
import { type Mutation, useServiceMutation } from "@/hooks/use-service-mutation"

export interface CurrencyChange {
  currency: Currency
  includesExistingProjects: boolean
}

export function useCurrencyMutation(): Mutation<CurrencyChange> {
  return useServiceMutation(
    ({ database }, { currency, includesExistingProjects }: CurrencyChange) =>
      database.runTransaction(async (transaction) => {
        await updateSettings(transaction, { currency })
        if (includesExistingProjects) await setCurrencyOfAllProjects(transaction, currency)
      }),
  )
}
