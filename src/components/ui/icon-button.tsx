import type { ReactElement } from "react"
import { twMerge } from "tailwind-merge"

import { BUTTON_APPEARANCES, type ButtonVariant } from "@/components/ui/button"
import { Icon, type IconComponent } from "@/components/ui/icon"
import { PressableScale, type PressableScaleProps } from "@/components/ui/pressable-scale"

export interface IconButtonProps extends Omit<PressableScaleProps, "children"> {
  icon: IconComponent
  label: string
  variant?: ButtonVariant
}

export function IconButton({
  icon,
  label,
  variant = "ghost",
  className,
  ...props
}: IconButtonProps): ReactElement {
  const appearance = BUTTON_APPEARANCES[variant]
  return (
    <PressableScale
      aria-label={label}
      className={twMerge(
        "size-12 items-center justify-center rounded-full",
        appearance.className,
        className,
      )}
      {...props}
    >
      <Icon icon={icon} size={variant === "ghost" ? 22 : 20} tone={appearance.tone} />
    </PressableScale>
  )
}
