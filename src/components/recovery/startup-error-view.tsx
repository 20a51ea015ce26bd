import DatabaseZap from "lucide-react-native/icons/database-zap"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DataFilesSheet } from "@/components/recovery/data-files-sheet"
import { StartOverDialog } from "@/components/recovery/start-over-dialog"
import { Button } from "@/components/ui/button"
import { StatusView } from "@/components/ui/status-view"
import { Text } from "@/components/ui/text"
import { UiProvider } from "@/components/ui/ui-provider"
import type { DeviceAdapters } from "@/device/device-adapters"
import { useAuthenticationPrompt } from "@/hooks/lock/use-authentication-prompt"
import {
  ATTACHMENT_DIRECTORY,
  QUARANTINE_DIRECTORY,
  STAGING_DIRECTORY,
} from "@/services/files/file-locations"
import { createLockController } from "@/services/lock/lock-controller"
import { classifyStartupError } from "@/services/recovery/startup-failure"

/** The database lies in the data directory itself. */
const ALL_DATA_DIRECTORIES = ["", ATTACHMENT_DIRECTORY, STAGING_DIRECTORY, QUARANTINE_DIRECTORY]

export interface StartupErrorViewProps {
  adapters: DeviceAdapters
  error: unknown
  onRetry: () => void
}

export function StartupErrorView({
  adapters,
  error,
  onRetry,
}: StartupErrorViewProps): ReactElement {
  const { t } = useTranslation()
  const prompt = useAuthenticationPrompt("unlock")
  const [openAction, setOpenAction] = useState<"save_files" | "start_over" | null>(null)
  const failure = classifyStartupError(error)

  /** The lock setting is in the unreadable database, so this assumes that the lock is on. */
  function authenticateUser(): Promise<boolean> {
    return createLockController(adapters, true).authenticateUser(prompt)
  }

  return (
    <UiProvider>
      <StatusView
        icon={DatabaseZap}
        tone={failure === "damaged" ? "destructive" : "warning"}
        title={t(`recovery.failures.${failure}.title`)}
        message={t(`recovery.failures.${failure}.message`)}
        action={{ label: t("ui.retry"), onPress: onRetry }}
      >
        <Button
          variant="secondary"
          label={t("recovery.saveFiles")}
          onPress={() => setOpenAction("save_files")}
        />
        {failure === "damaged" && (
          <Button
            variant="secondary"
            label={t("recovery.startOver")}
            onPress={() => setOpenAction("start_over")}
          />
        )}
        <Text variant="secondary" tone="muted" className="pt-2 text-center">
          {t("recovery.doNotUninstall")}
        </Text>
      </StatusView>
      {openAction === "save_files" && (
        <DataFilesSheet
          adapters={adapters}
          directories={ALL_DATA_DIRECTORIES}
          authorizeExport={authenticateUser}
          onClose={() => setOpenAction(null)}
        />
      )}
      {openAction === "start_over" && (
        <StartOverDialog
          adapters={adapters}
          authorizeAccess={authenticateUser}
          onRestart={onRetry}
          onClose={() => setOpenAction(null)}
        />
      )}
    </UiProvider>
  )
}
