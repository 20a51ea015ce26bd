import { useMemo, type ReactElement, type ReactNode } from "react"
import { I18nextProvider } from "react-i18next"

import type { Localization } from "@/device/localization"
import type { Language } from "@/domain/entities/settings"
import { buildLocale, selectDefaultLanguage } from "@/domain/locale"
import { FormattersContext } from "@/hooks/use-formatters"
import { createI18n } from "@/i18n/create-i18n"
import { createFormatters } from "@/i18n/formatters"

export interface LocaleProviderProps {
  localization: Localization
  /** Null follows the device. */
  selectedLanguage: Language | null
  children: ReactNode
}

export function LocaleProvider({
  localization,
  selectedLanguage,
  children,
}: LocaleProviderProps): ReactElement {
  const { languageCodes, regionCode } = localization.getDeviceLocale()
  const language = selectedLanguage ?? selectDefaultLanguage(languageCodes)
  const locale = buildLocale(language, regionCode)
  const formatters = useMemo(() => createFormatters(locale), [locale])
  const i18n = useMemo(() => createI18n(language, formatters), [language, formatters])

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  )
}
