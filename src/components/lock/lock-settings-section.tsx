import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { useLockSetting } from "@/hooks/lock/use-lock-setting"

export function LockSettingsSection(): ReactElement | null {
  const { t } = useTranslation()
  const { isAvailable, isEnabled, isPasscodeMissing, setEnabled } = useLockSetting()
  if (!isAvailable) return null

  return (
    <ListSection title={t("lock.setting.section")}>
      <ListRow
        icon={Lock}
        label={t("lock.setting.label")}
        tone={isPasscodeMissing ? "warning" : undefined}
        sublabel={isPasscodeMissing ? t("lock.setting.noPasscode") : t("lock.setting.description")}
        isChecked={isEnabled}
        onCheckedChange={setEnabled}
      />
    </ListSection>
  )
}
