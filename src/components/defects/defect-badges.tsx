import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { STATUS_APPEARANCES } from "@/components/defects/status-appearances"
import { Badge } from "@/components/ui/badge"
import { isDefectOverdue } from "@/domain/defects/defect-status"
import type { Defect } from "@/domain/entities/defect"
import { useToday } from "@/hooks/use-today"

export interface DefectBadgesProps {
  defect: Pick<Defect, "status" | "deadline">
}

export function DefectBadges({ defect }: DefectBadgesProps): ReactElement {
  const { t } = useTranslation()
  const today = useToday()
  return (
    <>
      <Badge
        label={t(`defects.status.${defect.status}`)}
        tone={STATUS_APPEARANCES[defect.status].tone}
      />
      {isDefectOverdue(defect, today) && <Badge label={t("common.overdue")} tone="destructive" />}
    </>
  )
}
