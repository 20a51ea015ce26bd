import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import Scan from "lucide-react-native/icons/scan"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { DrawingZoom } from "@/components/drawings/use-drawing-zoom"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"

/** Sets a control apart from the drawing under it. */
export const FLOATING_CONTROL_CLASS_NAME = "border border-border bg-card shadow-sm"

export interface ZoomControlsProps {
  zoom: DrawingZoom
  hint: string
}

export function ZoomControls({ zoom, hint }: ZoomControlsProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View className="pointer-events-none absolute right-46 bottom-4 left-4 min-h-12 flex-row items-center">
        <View className="shrink rounded-3xl border border-border bg-card px-3 py-1.5">
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        </View>
      </View>
      <View className="absolute right-4 bottom-4 flex-row gap-2">
        <IconButton
          icon={Plus}
          label={t("drawings.zoomIn")}
          className={FLOATING_CONTROL_CLASS_NAME}
          onPress={() => zoom.zoomIn()}
        />
        <IconButton
          icon={Minus}
          label={t("drawings.zoomOut")}
          className={FLOATING_CONTROL_CLASS_NAME}
          onPress={zoom.zoomOut}
        />
        <IconButton
          icon={Scan}
          label={t("drawings.zoomToFit")}
          className={FLOATING_CONTROL_CLASS_NAME}
          onPress={() => zoom.zoomTo(1)}
        />
      </View>
    </>
  )
}
