import { useNavigation } from "@react-navigation/native"
import BadgePercent from "lucide-react-native/icons/badge-percent"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Construction from "lucide-react-native/icons/construction"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { Icon, type IconComponent } from "@/components/ui/icon"
import { SectionHeading } from "@/components/ui/section-heading"
import { Separator } from "@/components/ui/separator"
import { Text, type Tone } from "@/components/ui/text"
import {
  getDeadlinePeriod,
  type Deadline,
  type DeadlineKind,
  type DeadlinePeriod,
} from "@/domain/deadlines/deadline"
import { joinTexts } from "@/domain/join-texts"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

const KIND_ICONS: Record<DeadlineKind, IconComponent> = {
  defect: Construction,
  discount: BadgePercent,
  payment: ReceiptText,
  retention: ShieldCheck,
}

const DATE_TONES: Record<DeadlinePeriod, Tone> = {
  overdue: "destructive",
  today: "warning",
  thisWeek: "muted",
  later: "muted",
}

export interface DeadlineRowProps {
  deadline: Deadline
  previousDeadline: Deadline | undefined
}

export function DeadlineRow({ deadline, previousDeadline }: DeadlineRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatters()
  const today = useToday()
  const navigation = useNavigation()
  const { kind, projectId, recordId, title, date, amountCents, currency } = deadline
  const period = getDeadlinePeriod(date, today)
  const startsPeriod =
    !previousDeadline || getDeadlinePeriod(previousDeadline.date, today) !== period
  const amount = amountCents === null ? null : formatMoney(amountCents, currency)
  const dateLine = `${t(`deadlines.kinds.${kind}`)} · ${formatDate(date)}`
  const ownerText = joinTexts([deadline.projectName, deadline.companyName])

  function openRecord(): void {
    if (kind === "defect") navigation.navigate("DefectDetail", { projectId, defectId: recordId })
    else navigation.navigate("InvoiceDetail", { projectId, invoiceId: recordId })
  }

  return (
    <>
      {startsPeriod ? (
        <SectionHeading title={t(`deadlines.periods.${period}`)} className="px-4 pt-5 pb-1" />
      ) : (
        <Separator className="ml-4" />
      )}
      <Pressable
        role="button"
        aria-label={joinTexts([title, dateLine, amount, ownerText], ", ")}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
        onPress={openRecord}
      >
        <View className="size-10 items-center justify-center rounded-full bg-muted">
          <Icon icon={KIND_ICONS[kind]} />
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap gap-x-3">
            <Text numberOfLines={2} className="min-w-28 flex-1 font-medium">
              {title}
            </Text>
            {amount !== null && (
              <Text variant="strong" isTabular className="ml-auto">
                {amount}
              </Text>
            )}
          </View>
          <Text variant="secondary" tone={DATE_TONES[period]}>
            {dateLine}
          </Text>
          {deadline.companyName !== null && (
            <Text variant="secondary" tone="muted" numberOfLines={1}>
              {deadline.companyName}
            </Text>
          )}
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {deadline.projectName}
          </Text>
        </View>
      </Pressable>
    </>
  )
}
