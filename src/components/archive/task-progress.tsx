import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"

import { Button } from "@/components/ui/button"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { useFormatters } from "@/hooks/use-formatters"

export interface TaskProgressProps {
  label: string
  /** Null until the task reports progress. */
  fraction: number | null
  isCancelling?: boolean
  onCancel: () => void
}

export function TaskProgress({
  label,
  fraction,
  isCancelling,
  onCancel,
}: TaskProgressProps): ReactElement {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <ActivityIndicator aria-hidden colorClassName="accent-foreground" />
        <Text className="flex-1">{fraction === null ? t("archive.preparing") : label}</Text>
        {fraction !== null && (
          <Text tone="muted" isTabular>
            {formatPercent(Math.floor(fraction * 100) * 100)}
          </Text>
        )}
      </View>
      <ProgressBar label={label} fraction={fraction ?? 0} />
      <Button
        variant="secondary"
        label={t("common.cancel")}
        isLoading={isCancelling}
        onPress={onCancel}
      />
    </View>
  )
}
