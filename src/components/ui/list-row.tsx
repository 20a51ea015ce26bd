import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement, ReactNode } from "react"
import { Pressable, View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Icon, type IconComponent } from "@/components/ui/icon"
import { Switch } from "@/components/ui/switch"
import { Text, type Tone } from "@/components/ui/text"
import { joinTexts } from "@/domain/join-texts"

export interface ListRowProps {
  label: string
  /** Truncates a longer label. */
  maxLabelLineCount?: number
  sublabel?: string | null
  icon?: IconComponent
  /** Colours the icon and the label. */
  tone?: Tone
  value?: string | null
  /** Content after the value, such as a badge. */
  trailing?: ReactNode
  /** Makes the row a button. */
  onPress?: () => void
  hasChevron?: boolean
  isChecked?: boolean
  /** Makes the row a switch. */
  onCheckedChange?: (isChecked: boolean) => void
  disabled?: boolean
  className?: string
}

export function ListRow({
  label,
  maxLabelLineCount,
  sublabel,
  icon,
  tone,
  value,
  trailing,
  onPress,
  hasChevron = true,
  isChecked = false,
  onCheckedChange,
  disabled,
  className,
}: ListRowProps): ReactElement {
  const rowClassName = twMerge("min-h-14 flex-row items-center gap-3 px-4 py-2.5", className)
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? "muted"} />}
      {/* A value that does not fit beside the label wraps under it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className={twMerge("max-w-full grow gap-0.5", sublabel && "basis-[40%]")}>
          <Text tone={tone} numberOfLines={maxLabelLineCount} className="font-medium">
            {label}
          </Text>
          {sublabel ? (
            <Text variant="secondary" tone="muted">
              {sublabel}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone="muted" isTabular selectable={!onPress} className="max-w-full text-right">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  )

  if (onCheckedChange) {
    return (
      <Switch
        label={label}
        hint={sublabel ?? undefined}
        isChecked={isChecked}
        disabled={disabled}
        className={rowClassName}
        onCheckedChange={onCheckedChange}
      >
        {content}
      </Switch>
    )
  }

  if (!onPress) return <View className={rowClassName}>{content}</View>

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={joinTexts([value, sublabel], ", ")}
      disabled={disabled}
      className={twMerge(rowClassName, "active:bg-muted", disabled && "opacity-40")}
      onPress={() => onPress()}
    >
      {content}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </Pressable>
  )
}
