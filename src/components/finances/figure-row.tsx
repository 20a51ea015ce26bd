import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text, type Tone } from "@/components/ui/text"
import { joinTexts } from "@/domain/join-texts"

export interface FigureRowProps {
  label: string
  sublabel?: string
  /** The formatted amount. It moves to its own line when both texts do not fit. */
  amount: string
  tone?: Tone
  onPress: () => void
}

export function FigureRow({
  label,
  sublabel,
  amount,
  tone,
  onPress,
}: FigureRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={joinTexts([amount, sublabel], ", ")}
      className="min-h-14 flex-row items-center gap-2 py-2.5 pr-3 pl-4 active:bg-muted"
      onPress={onPress}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink">
          <Text>{label}</Text>
          {sublabel !== undefined && (
            <Text variant="secondary" tone="muted">
              {sublabel}
            </Text>
          )}
        </View>
        <Text variant="strong" tone={tone} isTabular className="grow text-right">
          {amount}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Pressable>
  )
}
