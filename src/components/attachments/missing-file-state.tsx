import FileX from "lucide-react-native/icons/file-x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/empty-state"

export function MissingFileState(): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={FileX}
      title={t("attachments.missingFile")}
      message={t("attachments.missingFileMessage")}
    />
  )
}
