import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"

import { Text } from "@/components/ui/text"

export interface RecordSummaryProps {
  /** The accessible name. */
  label: string
  title: string
  subtitle: string
  /** The formatted gross. */
  amount: string
  badge: ReactNode
  /** The text of `badge`, for screen readers. */
  stateText: string
  onPress: () => void
}

/** The two lines that an invoice and a cost item have in common in the list. */
export function RecordSummary({
  label,
  title,
  subtitle,
  amount,
  badge,
  stateText,
  onPress,
}: RecordSummaryProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={[amount, stateText, subtitle].join(", ")}
      className="gap-1 px-4 py-3 active:bg-muted"
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-start gap-x-3">
        <Text numberOfLines={2} className="min-w-36 flex-1 font-medium">
          {title}
        </Text>
        <Text variant="strong" isTabular className="ml-auto">
          {amount}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" tone="muted" numberOfLines={2} className="flex-1">
          {subtitle}
        </Text>
        {badge}
      </View>
    </Pressable>
  )
}
