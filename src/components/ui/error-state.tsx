import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/empty-state"

export interface ErrorStateProps {
  onRetry: () => void
}

/** Replaces content whose query failed. */
export function ErrorState({ onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={CircleAlert}
      tone="destructive"
      title={t("ui.loadErrorTitle")}
      message={t("ui.loadErrorMessage")}
      action={{ label: t("ui.retry"), onPress: onRetry }}
    />
  )
}
