import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { Icon, type IconComponent } from "@/components/ui/icon"
import { PressableScale } from "@/components/ui/pressable-scale"

/** Bottom padding that lets a list's last row scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88

export interface FloatingButtonProps {
  label: string
  icon?: IconComponent
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  onPress: () => void
}

export function FloatingButton({
  label,
  icon = Plus,
  isLoading = false,
  onPress,
}: FloatingButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      hasHaptic
      className="absolute right-4 bottom-4 size-14 items-center justify-center rounded-full bg-primary shadow-lg"
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden colorClassName="accent-primary-foreground" />
      ) : (
        <Icon icon={icon} size={24} tone="inverted" />
      )}
    </PressableScale>
  )
}
