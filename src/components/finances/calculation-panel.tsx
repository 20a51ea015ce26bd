import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

export interface CalculationPanelProps {
  children: ReactNode
}

/** Sets a form's read-only figures apart from its fields. */
export function CalculationPanel({ children }: CalculationPanelProps): ReactElement {
  return <View className="rounded-xl bg-muted px-4 py-2">{children}</View>
}
