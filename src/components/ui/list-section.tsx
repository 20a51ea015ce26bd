import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Card } from "@/components/ui/card"
import { SectionHeading } from "@/components/ui/section-heading"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"

export interface ListSectionProps {
  title?: string
  /** Explanation under the group. */
  footer?: string
  /** A separator is drawn between direct children. */
  children: ReactNode
  className?: string
}

export function ListSection({
  title,
  footer,
  children,
  className,
}: ListSectionProps): ReactElement {
  const rows = Children.toArray(children).filter((child) => isValidElement(child))
  return (
    <View className={twMerge("gap-2", className)}>
      {title ? <SectionHeading title={title} /> : null}
      <Card className="overflow-hidden p-0">
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator className="ml-4" />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="secondary" tone="muted">
          {footer}
        </Text>
      ) : null}
    </View>
  )
}
