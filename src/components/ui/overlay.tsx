import { Portal, PortalHost } from "@rn-primitives/portal"
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useEffectEvent,
  useId,
  useState,
} from "react"
import { BackHandler, Keyboard, StyleSheet, View } from "react-native"
import Animated, { FadeIn, FadeOut } from "react-native-reanimated"

import { useToast } from "@/components/ui/toast"
import { useIsVisible } from "@/hooks/use-is-visible"
import { useRequiredContext } from "@/hooks/use-required-context"

const FADE_DURATION_MS = 120

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null)

export interface OverlayHostProps {
  children: ReactNode
}

/** Draws open overlays above `children`, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0)
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <View collapsable={false} className="flex-1">
        <View collapsable={false} aria-hidden={overlayCount > 0} className="flex-1">
          {children}
        </View>
        <PortalHost />
      </View>
    </SetOverlayCountContext>
  )
}

export interface OverlayProps {
  /** Called for Android's Back button and VoiceOver's escape gesture. */
  onDismiss?: () => void
  children: ReactNode
}

/**
 * A modal layer in the app's own view tree. A native modal would cover the lock screen. While its own
 * screen is covered, the overlay moves behind the screens, so that its content keeps its state.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  const portalName = useId()
  const { hideToast } = useToast()
  const isOwnerVisible = useIsVisible()
  const setOverlayCount = useRequiredContext(SetOverlayCountContext, "SetOverlayCountContext")

  const handleBackPress = useEffectEvent(() => {
    onDismiss?.()
    return true
  })

  useEffect(() => {
    if (!isOwnerVisible) return undefined
    Keyboard.dismiss()
    hideToast()
    setOverlayCount((count) => count + 1)
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress)
    return () => {
      subscription.remove()
      setOverlayCount((count) => count - 1)
    }
  }, [isOwnerVisible, hideToast, setOverlayCount])

  return (
    <Portal name={portalName}>
      <Animated.View
        // PortalHost renders the open portals as an array.
        key={portalName}
        aria-hidden={!isOwnerVisible}
        accessibilityViewIsModal={isOwnerVisible}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { zIndex: isOwnerVisible ? 0 : -1 }]}
        onAccessibilityEscape={onDismiss}
      >
        {children}
      </Animated.View>
    </Portal>
  )
}
