import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { twMerge } from "tailwind-merge"

export interface SeparatorProps {
  className?: string
}

export function Separator({ className }: SeparatorProps): ReactElement {
  return (
    <View
      className={twMerge("bg-border", className)}
      style={{ height: StyleSheet.hairlineWidth }}
    />
  )
}
