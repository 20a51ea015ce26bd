import type { ReactElement } from "react"
import { twMerge } from "tailwind-merge"

import { BUTTON_APPEARANCES } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import type { IconButtonProps } from "@/components/ui/icon-button"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"

/** A larger label would break inside a word when three buttons share a row. */
const MAX_FONT_SCALE = 1.5

/** An icon above its label. The buttons of one row share its width equally. */
export function ToolButton({
  icon,
  label,
  variant = "secondary",
  className,
  ...props
}: IconButtonProps): ReactElement {
  const appearance = BUTTON_APPEARANCES[variant]
  return (
    <PressableScale
      aria-label={label}
      className={twMerge(
        "min-h-14 flex-1 items-center justify-center gap-1 rounded-xl px-1 py-3",
        appearance.className,
        className,
      )}
      {...props}
    >
      <Icon icon={icon} size={22} tone={appearance.tone} />
      <Text
        variant="caption"
        tone={appearance.tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center font-medium"
      >
        {label}
      </Text>
    </PressableScale>
  )
}
