import { useNavigation } from "@react-navigation/native"
import Signature from "lucide-react-native/icons/signature"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { AttachmentStrip } from "@/components/attachments/attachment-strip"
import { Badge, type BadgeProps } from "@/components/ui/badge"
import { Text } from "@/components/ui/text"
import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import { joinTexts } from "@/domain/join-texts"
import { useFormatters } from "@/hooks/use-formatters"

/** More than fits into three lines on a tablet. */
const EXCERPT_LENGTH = 400

export interface DiaryEntryRowProps {
  entry: DiaryEntryDetails
}

/** An excerpt that opens the entry, above the entry's photos. */
export function DiaryEntryRow({ entry }: DiaryEntryRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatNumber } = useFormatters()
  const navigation = useNavigation()
  const { id, projectId, weather, temperatureC, workers, additions } = entry
  const excerpt = entry.workDone.slice(0, EXCERPT_LENGTH)
  const conditions = joinTexts([
    weather,
    temperatureC !== null && t("diary.temperatureValue", { value: formatNumber(temperatureC) }),
    workers !== null && t("diary.workerCount", { count: workers }),
  ])

  const badges: BadgeProps[] = []
  if (entry.signedAt !== null)
    badges.push({ label: t("diary.signed"), tone: "success", icon: Signature })
  if (entry.incidents !== null)
    badges.push({ label: t("diary.incident"), tone: "warning", icon: TriangleAlert })
  if (additions.length > 0)
    badges.push({ label: t("diary.addition.count", { count: additions.length }) })

  return (
    <View>
      <Pressable
        role="button"
        aria-label={excerpt}
        aria-valuetext={joinTexts([conditions, ...badges.map(({ label }) => label)], ", ")}
        className="min-h-14 justify-center gap-1 px-4 py-3 active:bg-muted"
        onPress={() => navigation.navigate("DiaryDetail", { projectId, diaryEntryId: id })}
      >
        {conditions !== "" && (
          <Text variant="secondary" tone="muted">
            {conditions}
          </Text>
        )}
        <Text numberOfLines={3}>{excerpt}</Text>
        {badges.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        )}
      </Pressable>
      {/* The key resets the scroll position when a list recycles this row. */}
      <AttachmentStrip key={id} attachments={entry.attachments} hasGutter className="pb-4" />
    </View>
  )
}
