import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { type BadgeTone, FILL_CLASS_NAMES } from "@/components/ui/badge"
import { Button, type ButtonAction } from "@/components/ui/button"
import { Icon, type IconComponent } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"

const ICON_BY_TONE: Record<BadgeTone, IconComponent> = {
  muted: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  destructive: CircleAlert,
}

export interface BannerProps {
  tone?: BadgeTone
  icon?: IconComponent
  title?: string
  message: string
  action?: ButtonAction
  secondaryAction?: ButtonAction
  onDismiss?: () => void
  className?: string
}

export function Banner({
  tone = "info",
  icon = ICON_BY_TONE[tone],
  title,
  message,
  action,
  secondaryAction,
  onDismiss,
  className,
}: BannerProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View className={twMerge("flex-row gap-3 rounded-xl p-4", FILL_CLASS_NAMES[tone], className)}>
      <Icon icon={icon} tone={tone} />
      <View className="flex-1 gap-3">
        <View accessible role="alert" aria-live="polite" className="gap-0.5">
          {title ? (
            <Text variant="label" className="font-semibold">
              {title}
            </Text>
          ) : null}
          <Text variant="secondary">{message}</Text>
        </View>
        {action && (
          <View className="flex-row flex-wrap gap-2">
            <Button variant="ghost" size="compact" className="shrink bg-background" {...action} />
            {secondaryAction && (
              <Button variant="ghost" size="compact" className="shrink" {...secondaryAction} />
            )}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} label={t("ui.dismiss")} className="-m-3.5 -ml-2" onPress={onDismiss} />
      )}
    </View>
  )
}
