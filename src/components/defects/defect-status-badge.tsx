import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { STATUS_APPEARANCES } from "@/components/defects/status-appearances"
import { Badge } from "@/components/ui/badge"
import type { DefectStatus } from "@/domain/entities/defect"

export interface DefectStatusBadgeProps {
  status: DefectStatus
}

export function DefectStatusBadge({ status }: DefectStatusBadgeProps): ReactElement {
  const { t } = useTranslation()
  return <Badge label={t(`defects.status.${status}`)} tone={STATUS_APPEARANCES[status].tone} />
}
