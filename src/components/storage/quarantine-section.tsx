import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DataFilesSheet } from "@/components/recovery/data-files-sheet"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { sumSizeBytes } from "@/domain/archive/stored-file"
import { useExportAuthorization } from "@/hooks/lock/use-export-authorization"
import { useQuarantinedFilesQuery } from "@/hooks/storage/use-storage-queries"
import { useFormatters } from "@/hooks/use-formatters"
import { useAdapters } from "@/hooks/use-service-context"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import { QUARANTINE_DIRECTORY } from "@/services/files/file-locations"

export function QuarantineSection(): ReactElement | null {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  const adapters = useAdapters()
  const authorizeExport = useExportAuthorization()
  const files = useQuarantinedFilesQuery().data ?? []
  const [openAction, setOpenAction] = useState<"save" | "delete" | null>(null)
  const deletion = useServiceMutation(({ adapters: { fileStore } }) =>
    fileStore.deleteDirectory(fileStore.dataDirectoryUri + QUARANTINE_DIRECTORY),
  )

  if (files.length === 0) return null
  return (
    <>
      <ListSection title={t("recovery.setAside.title")} footer={t("recovery.setAside.footer")}>
        <ListRow
          icon={Share}
          label={t("recovery.saveFiles")}
          sublabel={formatFileSize(sumSizeBytes(files))}
          onPress={() => setOpenAction("save")}
        />
        <ListRow
          icon={Trash}
          tone="destructive"
          label={t("recovery.setAside.delete")}
          onPress={() => setOpenAction("delete")}
        />
      </ListSection>
      {openAction === "save" && (
        <DataFilesSheet
          adapters={adapters}
          directories={[QUARANTINE_DIRECTORY]}
          authorizeExport={authorizeExport}
          onClose={() => setOpenAction(null)}
        />
      )}
      <ConfirmDialog
        isOpen={openAction === "delete"}
        isDestructive
        title={t("recovery.setAside.deleteTitle")}
        message={t("recovery.setAside.deleteMessage")}
        confirmationText={t("common.delete")}
        confirmLabel={t("common.delete")}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => setOpenAction(null)}
      />
    </>
  )
}
