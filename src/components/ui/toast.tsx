import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from "react"
import { AccessibilityInfo, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import Animated, { FadeInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { FLOATING_BUTTON_CLEARANCE } from "@/components/ui/floating-button"
import { playSuccessHaptic } from "@/components/ui/haptics"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useRequiredContext } from "@/hooks/use-required-context"

export type ToastKind = "info" | "success" | "error"

interface ToastProps {
  message: string
  kind: ToastKind
}

export interface ToastControls {
  /** Replaces the current toast. The kind "success" also plays the success haptic. */
  showToast: (message: string, kind?: ToastKind) => void
  hideToast: () => void
}

const DURATION_MS_BY_KIND: Record<ToastKind, number> = { info: 4000, success: 2500, error: 7000 }

const ToastContext = createContext<ToastControls | null>(null)

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, "ToastContext")
}

export interface ToastProviderProps {
  children: ReactNode
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null)
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (message, kind = "info") => setToast({ message, kind }),
      hideToast: () => setToast(null),
    }),
    [],
  )

  useEffect(() => {
    if (!toast) return undefined
    AccessibilityInfo.announceForAccessibility(toast.message)
    if (toast.kind === "success") playSuccessHaptic()
    const timeoutId = setTimeout(() => setToast(null), DURATION_MS_BY_KIND[toast.kind])
    return () => clearTimeout(timeoutId)
  }, [toast])

  return (
    <ToastContext value={controls}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  )
}

function Toast({ message, kind }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  return (
    <View
      className="pointer-events-none absolute right-4 left-4 items-center"
      style={{ bottom: Math.max(insets.bottom, keyboardHeight) + FLOATING_BUTTON_CLEARANCE }}
    >
      <Animated.View
        accessible
        role="status"
        entering={FadeInDown}
        className="min-h-12 max-w-full flex-row items-center gap-2.5 rounded-3xl bg-primary px-5 py-3 shadow-lg"
      >
        {kind !== "info" && (
          <Icon icon={kind === "success" ? CircleCheck : CircleAlert} tone="inverted" />
        )}
        <Text variant="label" tone="inverted" className="shrink">
          {message}
        </Text>
      </Animated.View>
    </View>
  )
}
