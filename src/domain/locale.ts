import { CURRENCIES, type Currency } from "@/domain/currency"
import { LANGUAGES, type Language } from "@/domain/entities/settings"

/** Returns the device's most preferred language that the app supports. */
export function selectDefaultLanguage(deviceLanguageCodes: string[]): Language {
  const supportedLanguages = deviceLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  )
  return supportedLanguages[0] ?? "en"
}

export function selectDefaultCurrency(deviceCurrencyCode: string | null): Currency {
  return CURRENCIES.find((currency) => currency === deviceCurrencyCode) ?? "EUR"
}

/** Amounts and dates follow the app's language in the device's region, such as "de-CH". */
export function buildLocale(language: Language, deviceRegionCode: string | null): string {
  return deviceRegionCode ? `${language}-${deviceRegionCode}` : language
}
