import FileArchive from "lucide-react-native/icons/file-archive"
import FolderDown from "lucide-react-native/icons/folder-down"
import Share from "lucide-react-native/icons/share"
import { useEffect, useEffectEvent, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SkippedFilesBanner } from "@/components/archive/skipped-files-banner"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { DeviceAdapters } from "@/device/device-adapters"
import { joinTexts } from "@/domain/join-texts"
import { useArchiveDelivery } from "@/hooks/archive/use-archive-delivery"
import { useFormatters } from "@/hooks/use-formatters"
import type { ExportResult } from "@/services/archive/zip-file"

export interface CreatedArchiveProps {
  adapters: DeviceAdapters
  archive: ExportResult
  advice?: string
  /** Opens the share sheet on mount, unless the user has skipped files to read about first. */
  sharesAutomatically?: boolean
  /** Called after the share sheet has closed, or the copy to a directory has finished. */
  onDelivered?: (archive: ExportResult) => void
}

export function CreatedArchive({
  adapters,
  archive,
  advice,
  sharesAutomatically = false,
  onDelivered,
}: CreatedArchiveProps): ReactElement {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  const delivery = useArchiveDelivery(adapters, archive.uri, () => onDelivered?.(archive))
  const { skippedPaths } = archive

  const handleMount = useEffectEvent(() => {
    if (sharesAutomatically && skippedPaths.length === 0) delivery.shareArchive()
  })
  useEffect(() => handleMount(), [])

  return (
    <>
      <ListSection footer={joinTexts([t("archive.export.created"), advice], " ")}>
        <ListRow
          icon={FileArchive}
          label={archive.fileName}
          sublabel={formatFileSize(archive.sizeBytes)}
        />
      </ListSection>
      {skippedPaths.length > 0 && (
        <SkippedFilesBanner
          title={t("archive.export.skippedTitle", { count: skippedPaths.length })}
          message={t("archive.export.skippedMessage")}
          paths={skippedPaths}
        />
      )}
      {delivery.outcome === "copied" && (
        <Banner tone="success" message={t("archive.export.savedToDirectory")} />
      )}
      {delivery.outcome === "failed" && (
        <Banner tone="destructive" message={t("archive.export.deliveryFailed")} />
      )}
      <View className="gap-2">
        <Button
          icon={Share}
          label={t("common.share")}
          disabled={delivery.isPending}
          onPress={delivery.shareArchive}
        />
        {delivery.copyToDirectory && (
          <Button
            variant="secondary"
            icon={FolderDown}
            label={t("archive.export.saveToDirectory")}
            isLoading={delivery.isPending}
            onPress={delivery.copyToDirectory}
          />
        )}
      </View>
    </>
  )
}
