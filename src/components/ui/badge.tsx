import type { ReactElement } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Icon, type IconComponent } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { StatusTone } from "@/components/ui/use-theme-color"

export type BadgeTone = StatusTone | "muted"

export const FILL_CLASS_NAMES: Record<BadgeTone, string> = {
  muted: "bg-muted",
  success: "bg-success-fill",
  warning: "bg-warning-fill",
  info: "bg-info-fill",
  destructive: "bg-destructive-fill",
}

export interface BadgeProps {
  label: string
  tone?: BadgeTone
  icon?: IconComponent
  className?: string
}

export function Badge({ label, tone = "muted", icon, className }: BadgeProps): ReactElement {
  return (
    <View className={twMerge("max-w-full flex-row", className)}>
      <View
        className={twMerge(
          "shrink flex-row items-center gap-1 rounded-full px-2.5 py-1",
          FILL_CLASS_NAMES[tone],
        )}
      >
        {icon && <Icon icon={icon} size={12} tone={tone} />}
        <Text variant="caption" tone={tone} numberOfLines={1} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  )
}
