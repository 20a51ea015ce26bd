import Share from "lucide-react-native/icons/share"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { useFileSharing, type FileCreator } from "@/hooks/reports/use-file-sharing"

export interface ShareFileButtonProps {
  label: string
  createFile: FileCreator
  onShared: () => void
  disabled?: boolean
}

/** Creates a file and shares it, with its progress or error above the button. */
export function ShareFileButton({
  label,
  createFile,
  onShared,
  disabled,
}: ShareFileButtonProps): ReactElement {
  const { t } = useTranslation()
  const { shareFile, isPending, progressFraction, hasFailed } = useFileSharing(onShared)
  return (
    <View className="gap-4">
      {hasFailed && <Banner tone="destructive" message={t("reports.errors.creationFailed")} />}
      {isPending && progressFraction !== null && (
        <ProgressBar label={t("reports.creating")} fraction={progressFraction} />
      )}
      <Button
        label={label}
        icon={Share}
        isLoading={isPending}
        disabled={disabled}
        onPress={() => shareFile(createFile)}
      />
    </View>
  )
}
