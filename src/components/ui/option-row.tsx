import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { Pressable } from "react-native"

import { Icon } from "@/components/ui/icon"
import { ListRow } from "@/components/ui/list-row"
import type { Option } from "@/components/ui/option"

export interface OptionRowProps {
  option: Omit<Option, "value">
  isSelected: boolean
  onPress: () => void
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      accessibilityHint={option.sublabel ?? undefined}
      className="active:bg-muted"
      onPress={onPress}
    >
      <ListRow
        label={option.label}
        sublabel={option.sublabel}
        trailing={isSelected && <Icon icon={Check} />}
      />
    </Pressable>
  )
}
