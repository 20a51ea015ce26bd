import { createContext } from "react"

import { updateSettings } from "@/database/repositories/settings-repository"
import type { Currency } from "@/domain/currency"
import type { Settings } from "@/domain/entities/settings"
import { selectDefaultCurrency } from "@/domain/locale"
import { useRequiredContext } from "@/hooks/use-required-context"
import { useAdapters } from "@/hooks/use-service-context"
import { useServiceMutation, type Mutation } from "@/hooks/use-service-mutation"

export const SettingsContext = createContext<Settings | null>(null)

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, "SettingsContext")
}

/** Returns the currency of new projects. */
export function useDefaultCurrency(): Currency {
  const { localization } = useAdapters()
  const { currency } = useSettings()
  return currency ?? selectDefaultCurrency(localization.getDeviceLocale().currencyCode)
}

export function useSettingsMutation(): Mutation<Partial<Settings>> {
  return useServiceMutation(({ database }, changes: Partial<Settings>) =>
    database.runTransaction((transaction) => updateSettings(transaction, changes)),
  )
}
