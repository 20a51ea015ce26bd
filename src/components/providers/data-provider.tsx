import { QueryClientProvider } from "@tanstack/react-query"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"

import { LocaleProvider } from "@/components/providers/locale-provider"
import { TodayProvider } from "@/components/providers/today-provider"
import { getSettings } from "@/database/repositories/settings-repository"
import { createQueryClient } from "@/hooks/query-client"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { ServiceReactContext } from "@/hooks/use-service-context"
import { SettingsContext } from "@/hooks/use-settings"
import type { StartupResult } from "@/services/start-app"

export interface DataProviderProps {
  startup: StartupResult
  children: ReactNode
}

/** Provides the services, the query cache, the settings, the locale and today's date. */
export function DataProvider({ startup, children }: DataProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient)
  useEffect(() => () => queryClient.clear(), [queryClient])

  return (
    <ServiceReactContext value={startup.context}>
      <QueryClientProvider client={queryClient}>
        <SettingsProvider startup={startup}>
          <TodayProvider>{children}</TodayProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </ServiceReactContext>
  )
}

function SettingsProvider({ startup, children }: DataProviderProps): ReactElement {
  const settings = useDatabaseQuery(["settings"], getSettings).data ?? startup.settings
  const { localization } = startup.context.adapters
  return (
    <SettingsContext value={settings}>
      <LocaleProvider localization={localization} selectedLanguage={settings.language}>
        {children}
      </LocaleProvider>
    </SettingsContext>
  )
}
