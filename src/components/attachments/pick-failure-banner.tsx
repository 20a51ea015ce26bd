import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { MAX_ATTACHMENT_BYTES } from "@/domain/limits"
import type { AttachmentPicker } from "@/hooks/attachments/use-attachment-picker"
import { useFormatters } from "@/hooks/use-formatters"
import { useAdapters } from "@/hooks/use-service-context"

export interface PickFailureBannerProps {
  picker: AttachmentPicker
  className?: string
}

/** Explains denied access, or names each cause for which picked files were not stored. */
export function PickFailureBanner({
  picker: { failures, dismissFailures, retryUnsavedPhotos },
  className,
}: PickFailureBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const { linkOpener } = useAdapters()
  const { formatFileSize } = useFormatters()
  if (failures.length === 0) return null

  const limit = formatFileSize(MAX_ATTACHMENT_BYTES)
  const message = [...new Set(failures)]
    .map((failure) => t(`attachments.failures.${failure}`, { limit }))
    .join("\n")

  if (failures.includes("camera_denied") || failures.includes("gallery_denied")) {
    return (
      <Banner
        tone="warning"
        message={message}
        action={{
          label: t("common.openSettings"),
          onPress: () => void linkOpener.openSystemSettings(),
        }}
        className={className}
        onDismiss={dismissFailures}
      />
    )
  }
  return (
    <Banner
      tone="destructive"
      title={t("attachments.notAdded", { count: failures.length })}
      message={message}
      action={
        retryUnsavedPhotos ? { label: t("ui.retry"), onPress: retryUnsavedPhotos } : undefined
      }
      className={className}
      onDismiss={dismissFailures}
    />
  )
}
