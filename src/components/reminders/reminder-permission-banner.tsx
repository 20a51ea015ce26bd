import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { useAdapters } from "@/hooks/use-service-context"
import { useSettings, useSettingsMutation } from "@/hooks/use-settings"

export interface ReminderPermissionBannerProps {
  className?: string
}

/** Explains that reminders were switched off because the notification permission is denied. */
export function ReminderPermissionBanner({
  className,
}: ReminderPermissionBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const { linkOpener } = useAdapters()
  const { notificationPermissionDenied } = useSettings()
  const settingsMutation = useSettingsMutation()
  if (!notificationPermissionDenied) return null

  return (
    <Banner
      tone="warning"
      message={t("deadlines.reminders.permissionDenied")}
      action={{
        label: t("common.openSettings"),
        onPress: () => void linkOpener.openSystemSettings(),
      }}
      className={className}
      onDismiss={() => settingsMutation.mutate({ notificationPermissionDenied: false })}
    />
  )
}
