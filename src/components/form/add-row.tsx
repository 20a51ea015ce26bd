import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"

export interface AddRowProps {
  label: string
  onPress: () => void
}

/** Reveals optional fields of a form. */
export function AddRow({ label, onPress }: AddRowProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      hasHaptic
      className="min-h-12 flex-row items-center gap-3"
      onPress={onPress}
    >
      <View className="size-8 items-center justify-center rounded-full bg-muted">
        <Icon icon={Plus} size={18} />
      </View>
      <Text className="flex-1 font-medium">{label}</Text>
    </PressableScale>
  )
}
