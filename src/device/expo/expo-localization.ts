import { getLocales } from "expo-localization"

import type { Localization } from "@/device/localization"

/** On Xiaomi phones the region is a free-form system property, and Intl throws on an invalid one. */
const REGION_CODE_PATTERN = /^([A-Z]{2}|\d{3})$/i

export const expoLocalization: Localization = {
  getDeviceLocale() {
    const locales = getLocales()
    const { regionCode, currencyCode } = locales[0]
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      regionCode: REGION_CODE_PATTERN.test(regionCode ?? "") ? regionCode : null,
      currencyCode,
    }
  },
}
