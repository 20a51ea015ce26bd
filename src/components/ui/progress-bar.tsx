import type { ReactElement } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import type { StatusTone } from "@/components/ui/use-theme-color"

const BAR_CLASS_NAMES: Record<StatusTone | "default", string> = {
  default: "bg-primary",
  success: "bg-success",
  warning: "bg-warning",
  info: "bg-info",
  destructive: "bg-destructive",
}

export interface ProgressBarProps {
  label: string
  /** Clamped to the range 0 to 1. */
  fraction: number
  tone?: StatusTone | "default"
  className?: string
}

export function ProgressBar({
  label,
  fraction,
  tone = "default",
  className,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={twMerge("h-2 overflow-hidden rounded-full bg-border", className)}
    >
      <View
        className={twMerge("h-full rounded-full", BAR_CLASS_NAMES[tone])}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
