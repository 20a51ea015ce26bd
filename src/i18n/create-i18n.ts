import { createInstance, type i18n } from "i18next"

import { GERMAN_TRANSLATIONS } from "@/i18n/de/translations"
import { ENGLISH_TRANSLATIONS } from "@/i18n/en/translations"
import { createFormatters, type Formatters } from "@/i18n/formatters"
import type { Language } from "@/domain/entities/settings"

interface Resources {
  translation: typeof ENGLISH_TRANSLATIONS
}

declare module "i18next" {
  interface CustomTypeOptions {
    resources: Resources
  }
}

const RESOURCES = {
  en: { translation: ENGLISH_TRANSLATIONS },
  de: { translation: GERMAN_TRANSLATIONS },
} satisfies Record<Language, Resources>

export function createI18n(
  language: Language,
  formatters: Formatters = createFormatters(language),
): i18n {
  const instance = createInstance()
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React Native renders plain text, and the HTML builders escape whole strings themselves.
    interpolation: { escapeValue: false },
  })
  instance.services.formatter?.add("number", formatters.formatNumber)
  return instance
}
