import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { DataSettingsSection } from "@/components/archive/data-settings-section"
import { LockSettingsSection } from "@/components/lock/lock-settings-section"
import { ReminderSettingsSection } from "@/components/reminders/reminder-settings-section"
import { AboutFooter } from "@/components/settings/about-footer"
import { CurrencyRow } from "@/components/settings/currency-row"
import { LanguageRow } from "@/components/settings/language-row"
import { SenderRow } from "@/components/settings/sender-row"
import { ListSection } from "@/components/ui/list-section"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen>
      <ScreenHeader title={t("settings.title")} onBack={() => navigation.goBack()} />
      <ScrollView contentContainerClassName="gap-6 p-4">
        <ListSection title={t("settings.general")}>
          <LanguageRow />
          <CurrencyRow />
          <SenderRow />
        </ListSection>
        <ReminderSettingsSection />
        <LockSettingsSection />
        <DataSettingsSection />
        <AboutFooter />
      </ScrollView>
    </Screen>
  )
}
