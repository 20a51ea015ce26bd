import type { BottomSheetBackdropProps, BottomSheetProps } from "@gorhom/bottom-sheet"
import {
  createContext,
  type ReactElement,
  type Ref,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from "react"
import { Pressable, type PressableProps, View } from "react-native"
import { useSharedValue } from "react-native-reanimated"

interface SheetMethods {
  close: () => void
  forceClose: () => void
  snapToIndex: (index: number) => void
}

const CLOSED_INDEX = -1

const SheetMethodsContext = createContext<SheetMethods | null>(null)

export function useStaticBottomSheet(): SheetMethods {
  const sheetMethods = use(SheetMethodsContext)
  if (sheetMethods === null) throw new Error("useBottomSheet must be called inside a BottomSheet")
  return sheetMethods
}

/** A `BottomSheet` without layout or animation: it reports each position change at once. */
export function StaticBottomSheet({
  ref,
  index = 0,
  backdropComponent: Backdrop,
  handleComponent: Handle,
  footerComponent: Footer,
  children,
  onChange,
  onClose,
}: BottomSheetProps & { ref: Ref<SheetMethods> }): ReactElement {
  const position = useSharedValue(0)
  const animatedProps = { animatedIndex: position, animatedPosition: position }

  function snapToIndex(nextIndex: number): void {
    onChange?.(nextIndex, 0, 0)
  }

  function close(): void {
    snapToIndex(CLOSED_INDEX)
    onClose?.()
  }

  const sheetMethods = { close, forceClose: close, snapToIndex }
  useImperativeHandle(ref, () => sheetMethods)

  const reportInitialIndex = useEffectEvent(() => snapToIndex(index))
  useEffect(() => reportInitialIndex(), [])

  return (
    <SheetMethodsContext value={sheetMethods}>
      {Backdrop && <Backdrop {...animatedProps} />}
      <View testID="bottom-sheet">
        {Handle && <Handle {...animatedProps} />}
        {children}
        {Footer && <Footer animatedFooterPosition={position} />}
      </View>
    </SheetMethodsContext>
  )
}

export function StaticBackdrop({
  accessibilityLabel,
}: BottomSheetBackdropProps & PressableProps): ReactElement {
  const { close } = useStaticBottomSheet()
  return (
    <Pressable
      testID="bottom-sheet-backdrop"
      accessibilityLabel={accessibilityLabel}
      onPress={close}
    />
  )
}
