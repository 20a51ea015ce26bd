import type { ReactElement } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Text, type Tone } from "@/components/ui/text"

export interface AmountRowProps {
  label: string
  /** The formatted amount. */
  amount: string
  tone?: Tone
  isTotal?: boolean
  className?: string
}

/** One line of a calculation. The amount moves to its own line when both do not fit. */
export function AmountRow({
  label,
  amount,
  tone,
  isTotal = false,
  className,
}: AmountRowProps): ReactElement {
  const variant = isTotal ? "strong" : "body"
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      aria-valuetext={amount}
      className={twMerge("flex-row flex-wrap items-center gap-x-3 py-2", className)}
    >
      <Text variant={variant} tone={isTotal ? "default" : "muted"} className="shrink">
        {label}
      </Text>
      <Text variant={variant} tone={tone} isTabular className="grow text-right">
        {amount}
      </Text>
    </View>
  )
}
