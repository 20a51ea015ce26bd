import { useTranslation } from "react-i18next"

import { useToast } from "@/components/ui/toast"
import type { AttachmentDetails } from "@/domain/documents/attachment-details"
import { useExportAuthorization } from "@/hooks/lock/use-export-authorization"
import { useUnlockWaiter } from "@/hooks/lock/use-unlock-waiter"
import { useFormatters } from "@/hooks/use-formatters"
import { useServiceMutation, type Mutation } from "@/hooks/use-service-mutation"
import { buildSharedFileStem } from "@/i18n/describe-document"
import { exportAttachment, type ExportDestination } from "@/services/attachments/export-attachment"

/** Passes the attachment to another app after authorization, and shows a toast on failure. */
export function useAttachmentExport(attachment: AttachmentDetails): Mutation<ExportDestination> {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const formatters = useFormatters()
  const authorizeExport = useExportAuthorization()
  const waitUntilUnlocked = useUnlockWaiter()

  return useServiceMutation(
    async ({ adapters }, destination: ExportDestination) => {
      if (!(await authorizeExport())) return
      const fileStem = buildSharedFileStem(attachment, t, formatters)
      const result = await exportAttachment(adapters, {
        attachment,
        fileStem,
        destination,
        waitUntilUnlocked,
      })
      if (result === "missing_file") showToast(t("attachments.missingFile"), "error")
    },
    { onError: () => showToast(t("documents.shareFailed"), "error") },
  )
}
