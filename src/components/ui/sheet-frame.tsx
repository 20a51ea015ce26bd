import BottomSheet, { type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet"
import X from "lucide-react-native/icons/x"
import { type ReactElement, type ReactNode, use, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/ui/icon-button"
import { SPRING_CONFIG } from "@/components/ui/motion"
import { Overlay } from "@/components/ui/overlay"
import { SheetContext } from "@/components/ui/sheet-context"
import { Text } from "@/components/ui/text"

const TOP_MARGIN = 24
const DRAG_THRESHOLDS: [number, number] = [-8, 8]
const FULL_HEIGHT_SNAP_POINTS = ["100%"]

export interface SheetFrameProps {
  title: string
  /** Absent while the sheet cannot be dismissed. */
  onDismiss?: () => void
  /** By default the sheet takes the height of its content. */
  isFullHeight?: boolean
  /** Must contain one of bottom-sheet's scrollable components. */
  children: ReactNode
}

/** The backdrop, surface and header of an open sheet. */
export function SheetFrame({
  title,
  onDismiss,
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets()
  const sheet = useMemo(() => ({ title, onDismiss }), [title, onDismiss])

  return (
    <Overlay onDismiss={onDismiss}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-backdrop"
        onPress={onDismiss}
      />
      <SheetContext value={sheet}>
        <View
          role="dialog"
          pointerEvents="box-none"
          aria-label={title}
          className="w-full max-w-xl flex-1 self-center"
        >
          <BottomSheet
            // By default the content is one accessibility element, which hides its controls.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SPRING_CONFIG}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            topInset={insets.top + TOP_MARGIN}
            snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
            enableDynamicSizing={!isFullHeight}
            enablePanDownToClose={onDismiss !== undefined}
            // Without a threshold, Android's drag gesture captures horizontal scrolling too.
            activeOffsetY={DRAG_THRESHOLDS}
            enableBlurKeyboardOnGesture
            keyboardBehavior={isFullHeight ? "extend" : "interactive"}
            keyboardBlurBehavior="restore"
            onClose={onDismiss}
          >
            {children}
          </BottomSheet>
        </View>
      </SheetContext>
    </Overlay>
  )
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="rounded-t-3xl bg-card" style={style} />
}

function SheetHeader(): ReactElement {
  const { t } = useTranslation()
  const sheet = use(SheetContext)
  return (
    <View className="pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-input" />
      <View className="min-h-14 flex-row items-center gap-2 pr-1 pl-4">
        <Text role="heading" variant="title" numberOfLines={2} className="flex-1 py-3">
          {sheet?.title}
        </Text>
        {sheet?.onDismiss && (
          <IconButton icon={X} label={t("ui.close")} onPress={sheet.onDismiss} />
        )}
      </View>
    </View>
  )
}
