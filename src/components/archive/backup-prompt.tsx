import DatabaseBackup from "lucide-react-native/icons/database-backup"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { BackupSheet } from "@/components/archive/backup-sheet"
import { Banner } from "@/components/ui/banner"
import { isBackupPromptDue } from "@/domain/archive/backup-prompt"
import { useAdapters } from "@/hooks/use-service-context"
import { useSettings, useSettingsMutation } from "@/hooks/use-settings"
import { useToday } from "@/hooks/use-today"

export interface BackupPromptProps {
  className?: string
}

export function BackupPrompt({ className }: BackupPromptProps): ReactElement {
  const { t } = useTranslation()
  const { clock } = useAdapters()
  const isDue = isBackupPromptDue(useSettings(), useToday())
  const settingsMutation = useSettingsMutation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function handleDismiss(): void {
    settingsMutation.mutate({ backupPromptDismissedAt: clock.getCurrentTime().toISOString() })
  }

  return (
    <>
      {isDue && (
        <Banner
          tone="muted"
          icon={DatabaseBackup}
          message={t("archive.backup.prompt")}
          action={{ label: t("archive.backup.promptAction"), onPress: () => setIsSheetOpen(true) }}
          className={className}
          onDismiss={handleDismiss}
        />
      )}
      {isSheetOpen && <BackupSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  )
}
