import Truck from "lucide-react-native/icons/truck"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Camera from "lucide-react-native/icons/camera"
import FileText from "lucide-react-native/icons/file-text"
import MessageSquare from "lucide-react-native/icons/message-square"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { AttachmentStrip } from "@/components/attachments/attachment-strip"
import { STATUS_APPEARANCES, type DefectAppearance } from "@/components/defects/status-appearances"
import { FILL_CLASS_NAMES } from "@/components/ui/badge"
import { Icon, type IconComponent } from "@/components/ui/icon"
import { SectionHeading } from "@/components/ui/section-heading"
import { Text } from "@/components/ui/text"
import type { DefectHistoryEntry } from "@/domain/defects/defect-details"
import type { DefectEventKind } from "@/domain/entities/defect"
import { useFormatters } from "@/hooks/use-formatters"
import { describeDefectEvent } from "@/i18n/describe-defect-event"

const EVENT_ICONS: Record<Exclude<DefectEventKind, "status">, IconComponent> = {
  deadline: CalendarClock,
  company: Truck,
  comment: MessageSquare,
  photo: Camera,
  notice: FileText,
}

function getEventAppearance({ kind, toStatus }: DefectHistoryEntry): DefectAppearance {
  return kind === "status"
    ? STATUS_APPEARANCES[toStatus]
    : { icon: EVENT_ICONS[kind], tone: "muted" }
}

export interface DefectHistoryProps {
  history: DefectHistoryEntry[]
}

export function DefectHistory({ history }: DefectHistoryProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View>
      <SectionHeading title={t("defects.history.title")} className="pb-3" />
      {history.map((entry, index) => (
        <HistoryRow key={entry.id} entry={entry} isLast={index === history.length - 1} />
      ))}
    </View>
  )
}

interface HistoryRowProps {
  entry: DefectHistoryEntry
  isLast: boolean
}

function HistoryRow({ entry, isLast }: HistoryRowProps): ReactElement {
  const { t } = useTranslation()
  const formatters = useFormatters()
  const { icon, tone } = getEventAppearance(entry)
  return (
    <View testID="defect-history-row" className="flex-row gap-3">
      <View className="items-center">
        <View
          className={twMerge(
            "size-8 items-center justify-center rounded-full",
            FILL_CLASS_NAMES[tone],
          )}
        >
          <Icon icon={icon} size={16} tone={tone} />
        </View>
        {!isLast && <View className="w-px flex-1 bg-border" />}
      </View>
      <View className="flex-1 gap-2 pt-1 pb-5">
        <View accessible className="gap-0.5">
          <Text className="font-medium">{describeDefectEvent(entry, t, formatters)}</Text>
          <Text variant="caption" tone="muted">
            {formatters.formatInstant(entry.at)}
          </Text>
        </View>
        {entry.comment !== null && <Text selectable>{entry.comment}</Text>}
        <AttachmentStrip attachments={entry.photos} size="small" />
      </View>
    </View>
  )
}
