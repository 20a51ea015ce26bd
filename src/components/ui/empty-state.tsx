import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { FILL_CLASS_NAMES } from "@/components/ui/badge"
import { Button, type ButtonAction, type ButtonVariant } from "@/components/ui/button"
import { Icon, type IconComponent } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { StatusTone } from "@/components/ui/use-theme-color"

export interface EmptyStateProps {
  icon?: IconComponent
  tone?: StatusTone
  /** Shown in place of the icon tile. */
  graphic?: ReactNode
  title: string
  message?: string
  action?: ButtonAction
  /** "secondary" on a screen whose primary action is the floating button. */
  actionVariant?: ButtonVariant
  /** Further content under the action. */
  children?: ReactNode
  className?: string
}

export function EmptyState({
  icon,
  tone,
  graphic,
  title,
  message,
  action,
  actionVariant,
  children,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View className={twMerge("grow items-center justify-center gap-5 px-6 py-10", className)}>
      {graphic}
      {icon && (
        <View
          className={twMerge(
            "size-16 items-center justify-center rounded-[20px]",
            FILL_CLASS_NAMES[tone ?? "muted"],
          )}
        >
          <Icon icon={icon} size={28} tone={tone} />
        </View>
      )}
      <View className="w-full max-w-80 gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      <View className="w-full max-w-80 gap-2">
        {action && <Button variant={actionVariant} {...action} />}
        {children}
      </View>
    </View>
  )
}
