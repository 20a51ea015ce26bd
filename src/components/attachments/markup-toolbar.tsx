import Circle from "lucide-react-native/icons/circle"
import LineSquiggle from "lucide-react-native/icons/line-squiggle"
import MoveUpRight from "lucide-react-native/icons/move-up-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { ToolButton } from "@/components/attachments/tool-button"
import type { IconComponent } from "@/components/ui/icon"
import { PressableScale } from "@/components/ui/pressable-scale"
import { MARKUP_COLOR_VALUES } from "@/domain/attachments/markup-graphic"
import {
  MARKUP_COLORS,
  MARKUP_TOOLS,
  type MarkupColor,
  type MarkupTool,
} from "@/domain/entities/markup"

const TOOL_ICONS: Record<MarkupTool, IconComponent> = {
  arrow: MoveUpRight,
  circle: Circle,
  freehand: LineSquiggle,
}

export interface MarkupToolbarProps {
  selectedTool: MarkupTool
  selectedColor: MarkupColor
  onToolChange: (tool: MarkupTool) => void
  onColorChange: (color: MarkupColor) => void
}

export function MarkupToolbar({
  selectedTool,
  selectedColor,
  onToolChange,
  onColorChange,
}: MarkupToolbarProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t("attachments.markup.color")}
        className="flex-row justify-center gap-3"
      >
        {MARKUP_COLORS.map((color) => (
          <PressableScale
            key={color}
            role="radio"
            aria-label={t(`attachments.markup.colors.${color}`)}
            aria-checked={color === selectedColor}
            hasHaptic
            className={twMerge(
              "size-12 items-center justify-center rounded-full border-2",
              color === selectedColor ? "border-foreground" : "border-transparent",
            )}
            onPress={() => onColorChange(color)}
          >
            <View
              className="size-8 rounded-full"
              style={{ backgroundColor: MARKUP_COLOR_VALUES[color] }}
            />
          </PressableScale>
        ))}
      </View>
      <View role="radiogroup" aria-label={t("attachments.markup.tool")} className="flex-row gap-2">
        {MARKUP_TOOLS.map((tool) => (
          <ToolButton
            key={tool}
            role="radio"
            aria-checked={tool === selectedTool}
            icon={TOOL_ICONS[tool]}
            label={t(`attachments.markup.tools.${tool}`)}
            hasHaptic
            className={twMerge(
              "border-2 py-2",
              tool === selectedTool ? "border-foreground" : "border-transparent",
            )}
            onPress={() => onToolChange(tool)}
          />
        ))}
      </View>
    </>
  )
}
