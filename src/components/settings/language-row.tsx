import Languages from "lucide-react-native/icons/languages"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/list-row"
import type { Option } from "@/components/ui/option"
import { OptionPickerSheet } from "@/components/ui/option-picker-sheet"
import { type Language, LANGUAGES } from "@/domain/entities/settings"
import { useSettings, useSettingsMutation } from "@/hooks/use-settings"

/** Untranslated, so that users find their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: "English", de: "Deutsch" }

export function LanguageRow(): ReactElement {
  const { t } = useTranslation()
  const { language } = useSettings()
  const settingsMutation = useSettingsMutation()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const options: Option<Language | "system">[] = [
    { value: "system", label: t("settings.language.system") },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ]

  return (
    <>
      <ListRow
        icon={Languages}
        label={t("settings.language.title")}
        value={language === null ? t("settings.language.system") : LANGUAGE_NAMES[language]}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionPickerSheet
        isOpen={isPickerOpen}
        title={t("settings.language.title")}
        options={options}
        value={language ?? "system"}
        onSelect={(value) =>
          settingsMutation.mutate({ language: value === "system" ? null : value })
        }
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  )
}
