import Construction from "lucide-react-native/icons/construction"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { AttachmentThumbnail } from "@/components/attachments/attachment-thumbnail"
import { DefectBadges } from "@/components/defects/defect-badges"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { DefectListItem } from "@/database/repositories/defect-list-repository"
import { isDefectOverdue } from "@/domain/defects/defect-status"
import { formatDefectNumber } from "@/domain/entities/defect"
import { joinTexts } from "@/domain/join-texts"
import { useShortDateFormatter } from "@/hooks/use-short-date-formatter"
import { useToday } from "@/hooks/use-today"

export interface DefectListRowProps {
  defect: DefectListItem
  onPress: () => void
}

export function DefectListRow({ defect, onPress }: DefectListRowProps): ReactElement {
  const { t } = useTranslation()
  const formatShortDate = useShortDateFormatter()
  const isOverdue = isDefectOverdue(defect, useToday())
  const numberText = formatDefectNumber(defect.number)
  const locationAndCompany = joinTexts([defect.location, defect.companyName])
  const deadlineText =
    defect.deadline && t("defects.dueOn", { date: formatShortDate(defect.deadline) })
  const spokenDetails = [
    t(`defects.status.${defect.status}`),
    isOverdue && t("common.overdue"),
    locationAndCompany,
    deadlineText,
  ]

  return (
    <Pressable
      role="button"
      aria-label={`${numberText} ${defect.title}`}
      aria-valuetext={joinTexts(spokenDetails, ", ")}
      className="flex-row gap-3 px-4 py-3 active:bg-muted"
      onPress={onPress}
    >
      {defect.firstPhoto ? (
        <AttachmentThumbnail attachment={defect.firstPhoto} className="size-18" />
      ) : (
        <View className="size-18 items-center justify-center rounded-xl bg-muted">
          <Icon icon={Construction} size={24} tone="muted" />
        </View>
      )}
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="strong" numberOfLines={2}>
          <Text variant="strong" tone="muted">
            {numberText}
          </Text>{" "}
          {defect.title}
        </Text>
        {locationAndCompany !== "" && (
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {locationAndCompany}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">
          <DefectBadges defect={defect} />
          {deadlineText !== null && (
            <Text variant="caption" tone={isOverdue ? "destructive" : "muted"}>
              {deadlineText}
            </Text>
          )}
        </View>
      </View>
    </Pressable>
  )
}
