import { type ReactElement, useEffect, useRef, useState } from "react"
import { type LayoutRectangle, ScrollView, View } from "react-native"
import Animated, { useAnimatedStyle, useReducedMotion, withSpring } from "react-native-reanimated"
import { twMerge } from "tailwind-merge"

import { SPRING_CONFIG } from "@/components/ui/motion"
import type { Option } from "@/components/ui/option"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"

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
  const scrollViewRef = useRef<ScrollView>(null)
  const isMotionReduced = useReducedMotion()
  const [viewportWidth, setViewportWidth] = useState(0)
  const [tabLayouts, setTabLayouts] = useState<Record<string, LayoutRectangle>>({})
  const selectedLayout = tabLayouts[value]

  useEffect(() => {
    if (!selectedLayout) return
    const centredOffset = selectedLayout.x - (viewportWidth - selectedLayout.width) / 2
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centredOffset), animated: !isMotionReduced })
  }, [selectedLayout, viewportWidth, isMotionReduced])

  return (
    <View className={twMerge("overflow-hidden rounded-full bg-muted", className)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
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
              onLayout={({ nativeEvent: { layout } }) =>
                setTabLayouts((layouts) => ({ ...layouts, [option.value]: layout }))
              }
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
