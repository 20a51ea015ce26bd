import type { ReactElement } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Text } from "@/components/ui/text"

export interface SectionHeadingProps {
  title: string
  /** A count or total at the right. */
  detail?: string
  className?: string
}

export function SectionHeading({ title, detail, className }: SectionHeadingProps): ReactElement {
  return (
    <View className={twMerge("flex-row items-center justify-between gap-3", className)}>
      <Text role="heading" variant="overline" tone="muted" numberOfLines={2} className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted" isTabular>
          {detail}
        </Text>
      ) : null}
    </View>
  )
}
