import CloudSun from "lucide-react-native/icons/cloud-sun"
import HardHat from "lucide-react-native/icons/hard-hat"
import Thermometer from "lucide-react-native/icons/thermometer"
import User from "lucide-react-native/icons/user"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AttachmentStrip } from "@/components/attachments/attachment-strip"
import { SignatureImage } from "@/components/diary/signature-image"
import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import { SectionHeading } from "@/components/ui/section-heading"
import { Text } from "@/components/ui/text"
import type { DiaryEntryDetails } from "@/domain/entities/diary-entry"
import { joinTexts } from "@/domain/join-texts"
import { useFormatters } from "@/hooks/use-formatters"

export interface DiaryEntryContentProps {
  entry: DiaryEntryDetails
}

export function DiaryEntryContent({ entry }: DiaryEntryContentProps): ReactElement {
  const { t } = useTranslation()
  const { formatNumber, formatInstant } = useFormatters()
  const { temperatureC, workers, attendances, additions, signature, signedAt } = entry
  const facts = [
    { icon: CloudSun, label: t("diary.weather"), value: entry.weather },
    {
      icon: Thermometer,
      label: t("diary.temperature"),
      value:
        temperatureC === null
          ? null
          : t("diary.temperatureValue", { value: formatNumber(temperatureC) }),
    },
    {
      icon: HardHat,
      label: t("diary.workers"),
      value: workers === null ? null : formatNumber(workers),
    },
    { icon: User, label: t("diary.author"), value: entry.author },
  ].filter(({ value }) => value !== null)

  return (
    <View className="gap-6 p-4">
      <TextSection title={t("diary.workDone")} text={entry.workDone} />
      {entry.incidents !== null && (
        <TextSection title={t("diary.incidents")} text={entry.incidents} />
      )}
      <AttachmentStrip attachments={entry.attachments} size="large" hasGutter className="-mx-4" />
      {facts.length > 0 && (
        <ListSection>
          {facts.map((fact) => (
            <ListRow key={fact.label} {...fact} />
          ))}
        </ListSection>
      )}
      {attendances.length > 0 && (
        <ListSection title={t("diary.attendance.title")}>
          {attendances.map(({ id, companyName, workerCount }) => (
            <ListRow key={id} label={companyName} value={formatNumber(workerCount)} />
          ))}
        </ListSection>
      )}
      {signature !== null && signedAt !== null && (
        <ListSection title={t("diary.signature.label")} footer={t("diary.signature.closed")}>
          <SignatureImage
            accessible
            role="img"
            aria-label={t("diary.signature.label")}
            signature={signature}
            className="w-56 self-center"
          />
          <ListRow
            label={entry.signerName ?? t("diary.signed")}
            sublabel={t("diary.signature.signedAt", { time: formatInstant(signedAt) })}
          />
        </ListSection>
      )}
      {additions.length > 0 && (
        <ListSection title={t("diary.addition.title")}>
          {additions.map(({ id, author, text, createdAt }) => (
            <View key={id} className="gap-1 px-4 py-3">
              <Text variant="secondary" tone="muted">
                {joinTexts([formatInstant(createdAt), author])}
              </Text>
              <Text selectable>{text}</Text>
            </View>
          ))}
        </ListSection>
      )}
    </View>
  )
}

function TextSection({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      <Text selectable>{text}</Text>
    </View>
  )
}
