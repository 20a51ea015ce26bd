import { getLocales } from "expo-localization"

import type { Localization } from "@/device/localization"

export const expoLocalization: Localization = {
  getDeviceLocale() {
    const locales = getLocales()
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode: locales[0].regionCode,
      currencyCode: locales[0].currencyCode,
    }
  },
}
