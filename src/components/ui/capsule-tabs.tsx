import { type ReactElement, useState } from "react"
import { type LayoutRectangle, type NativeScrollEvent, ScrollView, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"
import { twMerge } from "tailwind-merge"

import { SPRING_CONFIG } from "@/components/ui/motion"
import type { Option } from "@/components/ui/option"
import { OverflowIndicator } from "@/components/ui/overflow-indicator"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"
import { useScrollToSelection } from "@/components/ui/use-scroll-to-selection"

const EDGE_TOLERANCE = 8

type ScrollEdge = "start" | "end" | null

function getScrollEdge({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): ScrollEdge {
  if (contentOffset.x < EDGE_TOLERANCE) return "start"
  const remainingWidth = contentSize.width - layoutMeasurement.width - contentOffset.x
  return remainingWidth < EDGE_TOLERANCE ? "end" : null
}

export interface CapsuleTabsProps<TValue extends string> {
  options: readonly Option<TValue>[]
  value: TValue
  onChange: (value: TValue) => void
  className?: string
}

export function CapsuleTabs<TValue extends string>({
  options,
  value,
  onChange,
  className,
}: CapsuleTabsProps<TValue>): ReactElement {
  const { scrollViewProps, recordItemLayout, selectedLayout, viewportWidth } =
    useScrollToSelection(value)
  const [contentWidth, setContentWidth] = useState(0)
  const [scrollEdge, setScrollEdge] = useState<ScrollEdge>("start")
  const isScrollable = contentWidth > viewportWidth + EDGE_TOLERANCE

  return (
    <View className={twMerge("overflow-hidden rounded-full bg-muted", className)}>
      <ScrollView
        {...scrollViewProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        onContentSizeChange={(width) => setContentWidth(width)}
        scrollEventThrottle={16}
        onScroll={(event) => setScrollEdge(getScrollEdge(event.nativeEvent))}
      >
        <View role="tablist" className="grow flex-row">
          {selectedLayout && <TabHighlight x={selectedLayout.x} width={selectedLayout.width} />}
          {options.map((option) => (
            <PressableScale
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={option.value === value}
              hasHaptic
              className="min-h-12 grow items-center justify-center px-4 py-2"
              onPress={() => onChange(option.value)}
              onLayout={(event) => recordItemLayout(option.value, event)}
            >
              <Text
                variant="label"
                tone={option.value === value ? "default" : "muted"}
                className="font-semibold"
              >
                {option.label}
              </Text>
            </PressableScale>
          ))}
        </View>
      </ScrollView>
      {isScrollable && scrollEdge !== "start" && <OverflowIndicator side="left" />}
      {isScrollable && scrollEdge !== "end" && <OverflowIndicator side="right" />}
    </View>
  )
}

function TabHighlight({ x, width }: Pick<LayoutRectangle, "x" | "width">): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    width: withSpring(width, SPRING_CONFIG),
    transform: [{ translateX: withSpring(x, SPRING_CONFIG) }],
  }))
  return (
    <Animated.View className="absolute top-0 bottom-0 left-0 p-1" style={positionStyle}>
      <View className="flex-1 rounded-full border border-border bg-raised" />
    </Animated.View>
  )
}
