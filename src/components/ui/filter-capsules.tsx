import type { ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { Capsule } from "@/components/ui/capsule"
import type { Option } from "@/components/ui/option"
import { useScrollToSelection } from "@/components/ui/use-scroll-to-selection"

export interface FilterCapsulesProps<TValue extends string> {
  options: readonly Option<TValue>[]
  value: TValue
  onChange: (value: TValue) => void
  /** Further capsules at the end of the row. */
  children?: ReactNode
  className?: string
}

/** A single-choice row that scrolls from edge to edge and includes the screen gutter. */
export function FilterCapsules<TValue extends string>({
  options,
  value,
  onChange,
  children,
  className,
}: FilterCapsulesProps<TValue>): ReactElement {
  const { scrollViewProps, recordItemLayout } = useScrollToSelection(value)
  return (
    <View className={className}>
      <ScrollView
        {...scrollViewProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        <View role="radiogroup" className="flex-row gap-2">
          {options.map((option) => (
            <Capsule
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              label={option.label}
              isSelected={option.value === value}
              onLayout={(event) => recordItemLayout(option.value, event)}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
        {children}
      </ScrollView>
    </View>
  )
}
