import { cva } from "class-variance-authority"
import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"
import { twMerge } from "tailwind-merge"

import { Icon, type IconComponent } from "@/components/ui/icon"
import { PressableScale, type PressableScaleProps } from "@/components/ui/pressable-scale"
import { Text, type Tone } from "@/components/ui/text"

export type ButtonVariant = "primary" | "secondary" | "ghost" | "destructive"

/** The button of an empty state, banner or status view. */
export interface ButtonAction {
  label: string
  icon?: IconComponent
  onPress: () => void
}

export const BUTTON_APPEARANCES: Record<ButtonVariant, { className: string; tone: Tone }> = {
  primary: { className: "bg-primary", tone: "inverted" },
  secondary: { className: "bg-muted", tone: "default" },
  ghost: { className: "", tone: "default" },
  destructive: { className: "bg-destructive-fill", tone: "destructive" },
}

const getButtonClassName = cva("flex-row items-center justify-center gap-2 rounded-xl py-2", {
  variants: { size: { default: "min-h-14 px-5", compact: "min-h-12 px-4" } },
  defaultVariants: { size: "default" },
})

export interface ButtonProps extends Omit<PressableScaleProps, "children"> {
  label: string
  icon?: IconComponent
  variant?: ButtonVariant
  size?: "default" | "compact"
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
}

export function Button({
  label,
  icon,
  variant = "primary",
  size,
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const appearance = BUTTON_APPEARANCES[variant]
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      className={twMerge(getButtonClassName({ size }), appearance.className, className)}
      {...props}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          colorClassName={variant === "primary" ? "accent-primary-foreground" : "accent-foreground"}
        />
      )}
      {icon && !isLoading && <Icon icon={icon} tone={appearance.tone} />}
      <Text
        variant="strong"
        tone={appearance.tone}
        className={twMerge("shrink text-center", size === "compact" && "text-sm")}
      >
        {label}
      </Text>
    </PressableScale>
  )
}
