import { type ReactElement, type ReactNode, use, useEffect, useRef } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { InvalidFieldsContext } from "@/components/form/invalid-fields-context"
import { Text } from "@/components/ui/text"

export interface FieldFrameProps {
  label?: string
  hint?: string
  /** Translated text. `FormLayout` scrolls to the first frame that has one. */
  errorMessage?: string
  children: ReactNode
  className?: string
}

/** The label above a control, and the hint or error under it. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
  className,
}: FieldFrameProps): ReactElement {
  const viewRef = useRef<View>(null)
  const invalidFields = use(InvalidFieldsContext)

  useEffect(() => {
    const view = viewRef.current
    if (!view || !errorMessage) return undefined
    invalidFields?.add(view)
    return () => {
      invalidFields?.delete(view)
    }
  }, [errorMessage, invalidFields])

  return (
    <View ref={viewRef} collapsable={false} className={twMerge("gap-1.5", className)}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="secondary" tone="destructive">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="secondary" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}
