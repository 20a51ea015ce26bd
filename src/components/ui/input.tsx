import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import { type ReactElement, type ReactNode, use, useState } from "react"
import { TextInput, type TextInputProps, View } from "react-native"
import { twMerge } from "tailwind-merge"
import { withUniwind } from "uniwind"

import { SheetContext } from "@/components/ui/sheet-context"
import { useThemeColor } from "@/components/ui/use-theme-color"

export const INPUT_FRAME_CLASS_NAME =
  "min-h-12 flex-row items-center rounded-xl border border-input"

const SheetTextInput = withUniwind(BottomSheetTextInput)

export interface InputProps extends Omit<TextInputProps, "maxLength"> {
  /** The accessibility label. A form field draws the visible one. */
  label: string
  isInvalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
  /** Styles the text; `className` styles the frame. */
  inputClassName?: string
}

export function Input({
  label,
  isInvalid = false,
  leading,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false)
  const placeholderColor = useThemeColor("muted-foreground")
  const cursorColor = useThemeColor("foreground")
  // A sheet moves above the keyboard only for its own text input component.
  const TextInputComponent = use(SheetContext) ? SheetTextInput : TextInput

  return (
    <View
      className={twMerge(
        INPUT_FRAME_CLASS_NAME,
        className,
        isFocused && "border-foreground",
        isInvalid && "border-destructive",
      )}
    >
      {leading}
      <TextInputComponent
        aria-label={label}
        placeholderTextColor={placeholderColor}
        cursorColor={cursorColor}
        textAlignVertical={props.multiline ? "top" : "center"}
        // `text-base` would add a line height, which misaligns single-line text on iOS.
        className={twMerge(
          "min-h-12 min-w-0 flex-1 px-3.5 py-3 font-normal text-[16px] text-foreground outline-0",
          props.multiline && "max-h-60 min-h-28",
          inputClassName,
        )}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {trailing}
    </View>
  )
}
