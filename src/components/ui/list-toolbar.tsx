import type { ReactElement } from "react"
import { View } from "react-native"

import type { ButtonAction } from "@/components/ui/button"
import { Capsule } from "@/components/ui/capsule"
import { Text } from "@/components/ui/text"

export interface ListToolbarProps {
  /** The number of rows as text, such as "12 defects". */
  summary: string
  action: ButtonAction
}

/** The first line of a list: its row count and one action. */
export function ListToolbar({ summary, action }: ListToolbarProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-3 px-4">
      <Text variant="secondary" tone="muted" isTabular>
        {summary}
      </Text>
      <Capsule className="shrink" {...action} />
    </View>
  )
}
