import Plus from "lucide-react-native/icons/plus"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"
import { ScopedTheme } from "uniwind"

import { STATUS_APPEARANCES, type DefectAppearance } from "@/components/defects/status-appearances"
import type { BadgeTone } from "@/components/ui/badge"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { isDefectOverdue } from "@/domain/defects/defect-status"
import type { Defect } from "@/domain/entities/defect"
import { useToday } from "@/hooks/use-today"

export const PIN_WIDTH = 72
export const PIN_HEIGHT = 48

const COLOR_CLASS_NAMES: Record<BadgeTone, { head: string; tip: string }> = {
  muted: { head: "bg-muted-foreground", tip: "border-t-muted-foreground" },
  success: { head: "bg-success", tip: "border-t-success" },
  warning: { head: "bg-warning", tip: "border-t-warning" },
  info: { head: "bg-info", tip: "border-t-info" },
  destructive: { head: "bg-destructive", tip: "border-t-destructive" },
}

export type PinDefect = Pick<Defect, "number" | "status" | "deadline">

function getPinAppearance(defect: PinDefect | null, today: string): DefectAppearance {
  if (defect === null) return { ...STATUS_APPEARANCES.open, icon: Plus }
  if (isDefectOverdue(defect, today)) return { icon: TriangleAlert, tone: "destructive" }
  return STATUS_APPEARANCES[defect.status]
}

export interface PinShapeProps {
  /** Null for a defect that is not saved yet. */
  defect: PinDefect | null
  isHighlighted?: boolean
  /** Puts the tip at the top centre instead. */
  isFlipped?: boolean
}

/**
 * A pin in a box of `PIN_WIDTH` by `PIN_HEIGHT`, with its tip at the bottom centre. It always has the
 * dark theme's bright status colours, which are the easiest to tell apart on white paper.
 */
export function PinShape({
  defect,
  isHighlighted = false,
  isFlipped = false,
}: PinShapeProps): ReactElement {
  const { icon, tone } = getPinAppearance(defect, useToday())
  return (
    <ScopedTheme theme="dark">
      <View
        className={twMerge("items-center justify-end", isFlipped && "flex-col-reverse")}
        style={{ width: PIN_WIDTH, height: PIN_HEIGHT }}
      >
        <View
          className={twMerge(
            "h-7 min-w-7 flex-row items-center justify-center gap-0.5 rounded-full border border-black px-1.5",
            COLOR_CLASS_NAMES[tone].head,
            isHighlighted && "h-9 min-w-9 border-[3px] px-2",
          )}
        >
          <Icon icon={icon} size={12} tone="inverted" />
          {defect !== null && (
            <Text variant="caption" tone="inverted" allowFontScaling={false} className="font-bold">
              {defect.number}
            </Text>
          )}
        </View>
        <View
          className={twMerge(
            "-mt-px border-t-[10px] border-r-[6px] border-l-[6px] border-r-transparent border-l-transparent",
            COLOR_CLASS_NAMES[tone].tip,
            isFlipped && "mt-0 -mb-px rotate-180",
          )}
        />
      </View>
    </ScopedTheme>
  )
}
