import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { SectionHeading } from "@/components/ui/section-heading"

export interface FormSectionProps {
  title?: string
  /** A control beside the title, such as a button that removes the section. */
  action?: ReactNode
  children: ReactNode
}

export function FormSection({ title, action, children }: FormSectionProps): ReactElement {
  return (
    <View className="gap-4">
      {title ? (
        <View className="-mb-1 flex-row items-center gap-2 pt-2">
          <SectionHeading title={title} className="flex-1" />
          {action}
        </View>
      ) : null}
      {children}
    </View>
  )
}
