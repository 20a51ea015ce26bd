import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge, type BadgeTone } from "@/components/ui/badge"
import { Card } from "@/components/ui/card"
import { Icon } from "@/components/ui/icon"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"
import type { ProjectSummary } from "@/database/repositories/project-summary-repository"
import { formatAddressLine } from "@/domain/address"
import type { ProjectStatus } from "@/domain/entities/project"
import { joinTexts } from "@/domain/join-texts"
import { useFormatters } from "@/hooks/use-formatters"

const STATUS_TONES: Record<ProjectStatus, BadgeTone> = {
  planning: "info",
  active: "success",
  paused: "warning",
  completed: "muted",
}

export interface ProjectCardProps {
  summary: ProjectSummary
  onPress: () => void
}

export function ProjectCard({ summary, onPress }: ProjectCardProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney, formatNumber } = useFormatters()
  const status = t(`projects.statuses.${summary.status}`)
  const address = formatAddressLine(summary.siteAddress)
  const openAmount = formatMoney(summary.openCents, summary.currency)
  const overdueLabels = [
    summary.overdueInvoiceCount > 0 &&
      t("projects.overdueInvoices", { count: summary.overdueInvoiceCount }),
    summary.overdueDefectCount > 0 &&
      t("projects.overdueDefects", { count: summary.overdueDefectCount }),
  ].filter((label) => label !== false)
  const spokenDetails = [
    status,
    address,
    `${t("projects.openAmount")} ${openAmount}`,
    `${t("projects.openDefects")} ${summary.openDefectCount}`,
    ...overdueLabels,
  ]

  return (
    <Card
      aria-label={summary.name}
      aria-valuetext={joinTexts(spokenDetails, ", ")}
      className="mx-4 mb-3 gap-3"
      onPress={onPress}
    >
      <View className="gap-1">
        <View className="flex-row items-start gap-3">
          <Text variant="title" numberOfLines={2} className="flex-1">
            {summary.name}
          </Text>
          <Badge label={status} tone={STATUS_TONES[summary.status]} />
        </View>
        {address !== null && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={MapPin} size={14} tone="muted" />
            <Text variant="secondary" tone="muted" numberOfLines={1} className="flex-1">
              {address}
            </Text>
          </View>
        )}
      </View>
      <Separator />
      <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
        <View>
          <Text variant="caption" tone="muted">
            {t("projects.openDefects")}
          </Text>
          <Text variant="strong" isTabular>
            {formatNumber(summary.openDefectCount)}
          </Text>
        </View>
        <View className="grow items-end">
          <Text variant="caption" tone="muted">
            {t("projects.openAmount")}
          </Text>
          <Text variant="strong" isTabular>
            {openAmount}
          </Text>
        </View>
      </View>
      {overdueLabels.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {overdueLabels.map((label) => (
            <Badge key={label} label={label} tone="destructive" />
          ))}
        </View>
      )}
    </Card>
  )
}
