import Diamond from "lucide-react-native/icons/diamond"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { BADGE_TONE_BY_STATUS } from "@/components/schedule/phase-tones"
import { Badge } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import type { PhaseListItem } from "@/database/repositories/schedule-list-repository"
import { joinTexts } from "@/domain/join-texts"
import { COMPLETE_PERCENT, getPhaseStatus } from "@/domain/schedule/phase-status"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

export interface PhaseListRowProps {
  phase: PhaseListItem
  onPress: () => void
}

export function PhaseListRow({ phase, onPress }: PhaseListRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const status = getPhaseStatus(phase, useToday())
  const isPartlyDone = phase.percentDone > 0 && status !== "done"

  function formatDates(): string {
    if (phase.milestone) return `${t("schedule.milestone")} · ${formatDate(phase.start)}`
    if (phase.start === phase.end) return formatDate(phase.start)
    const isWithinOneYear = phase.start.slice(0, 4) === phase.end.slice(0, 4)
    return `${formatDate(phase.start, isWithinOneYear ? "dayMonth" : "medium")} – ${formatDate(phase.end)}`
  }

  const datesText = formatDates()
  const statusText = t(`schedule.status.${status}`)
  const percentText = t("schedule.percent", { percent: phase.percentDone })
  const responsibleText = joinTexts([phase.tradeName, phase.companyName])

  return (
    <Pressable
      role="button"
      aria-label={phase.name}
      aria-valuetext={joinTexts(
        [statusText, datesText, isPartlyDone && percentText, responsibleText],
        ", ",
      )}
      className="gap-0.5 px-4 py-3 active:bg-muted"
      onPress={onPress}
    >
      <View className="flex-row items-start gap-3">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {phase.name}
        </Text>
        <Badge label={statusText} tone={BADGE_TONE_BY_STATUS[status]} />
      </View>
      <View className="flex-row items-center gap-1.5">
        {phase.milestone && <Icon icon={Diamond} size={14} tone="muted" />}
        <Text variant="secondary" tone="muted" className="flex-1">
          {datesText}
        </Text>
      </View>
      {responsibleText !== "" && (
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {responsibleText}
        </Text>
      )}
      {isPartlyDone && (
        <View className="mt-1 flex-row items-center gap-3">
          <ProgressBar
            label={t("schedule.percentDone")}
            fraction={phase.percentDone / COMPLETE_PERCENT}
            className="h-1.5 flex-1"
          />
          <Text variant="caption" tone="muted" isTabular>
            {percentText}
          </Text>
        </View>
      )}
    </Pressable>
  )
}
