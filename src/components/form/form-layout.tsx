import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"
import { type Control, type FieldValues, useFormState } from "react-hook-form"
import { View } from "react-native"
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { InvalidFieldsContext } from "@/components/form/invalid-fields-context"

/** Space between the caret and the footer, enough for a line of error text. */
const FOCUSED_INPUT_MARGIN = 48
const INVALID_FIELD_MARGIN = 16

export interface FormLayoutProps<TValues extends FieldValues, TOutput> {
  control: Control<TValues, unknown, TOutput>
  /** Stays above the keyboard. */
  footer: ReactNode
  children: ReactNode
}

function measureTopOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)))
}

/** The scrolling body of a form inside `Screen`. A failed submit scrolls to the first error. */
export function FormLayout<TValues extends FieldValues, TOutput>({
  control,
  footer,
  children,
}: FormLayoutProps<TValues, TOutput>): ReactElement {
  const insets = useSafeAreaInsets()
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const contentRef = useRef<View>(null)
  const [invalidFields] = useState(() => new Set<View>())
  const [footerHeight, setFooterHeight] = useState(0)
  const { submitCount } = useFormState({ control })

  useEffect(() => {
    async function scrollToFirstError(content: View): Promise<void> {
      const offsets = await Promise.all(
        [...invalidFields].map((view) => measureTopOffset(view, content)),
      )
      scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) - INVALID_FIELD_MARGIN })
    }

    if (submitCount > 0 && invalidFields.size > 0 && contentRef.current) {
      void scrollToFirstError(contentRef.current)
    }
  }, [submitCount, invalidFields])

  return (
    <InvalidFieldsContext value={invalidFields}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View ref={contentRef} collapsable={false} className="gap-6 p-4 pb-8">
          {children}
        </View>
      </KeyboardAwareScrollView>
      {/* The keyboard covers the bottom inset that `Screen` leaves under the footer. */}
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="gap-2 border-t border-border bg-background px-4 py-3"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </InvalidFieldsContext>
  )
}
