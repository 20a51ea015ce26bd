import Bell from "lucide-react-native/icons/bell"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ReminderPermissionBanner } from "@/components/reminders/reminder-permission-banner"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { useReminderSwitchMutation } from "@/hooks/reminders/use-reminder-switch-mutation"
import { useSettings } from "@/hooks/use-settings"

export function ReminderSettingsSection(): ReactElement {
  const { t } = useTranslation()
  const { remindersOn } = useSettings()
  const switchMutation = useReminderSwitchMutation()

  return (
    <View className="gap-2">
      <ListSection title={t("deadlines.reminders.title")}>
        <ListRow
          icon={Bell}
          label={t("deadlines.reminders.switchLabel")}
          sublabel={t("deadlines.reminders.switchHint")}
          isChecked={remindersOn}
          onCheckedChange={switchMutation.mutate}
        />
      </ListSection>
      <ReminderPermissionBanner />
    </View>
  )
}
