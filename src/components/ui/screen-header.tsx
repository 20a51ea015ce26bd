import ArrowLeft from "lucide-react-native/icons/arrow-left"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"

const ICON_BUTTON_WIDTH = 48
/** A larger title would be cut between the buttons, and lose a record's number. */
const MAX_FONT_SCALE = 1.4

export interface ScreenHeaderProps {
  title: string
  subtitle?: string | null
  /** Shows the back button. */
  onBack?: () => void
  left?: ReactNode
  right?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  left,
  right,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()
  // The left slot takes the right slot's width, which keeps the title centred.
  const [rightSlotWidth, setRightSlotWidth] = useState(ICON_BUTTON_WIDTH)

  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1">
      <View className="flex-row" style={{ minWidth: rightSlotWidth }}>
        {onBack && <IconButton icon={ArrowLeft} label={t("ui.back")} onPress={onBack} />}
        {left}
      </View>
      <View className="flex-1">
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-center font-bold"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View
        className="min-w-12 flex-row justify-end"
        onLayout={(event) => setRightSlotWidth(event.nativeEvent.layout.width)}
      >
        {right}
      </View>
    </View>
  )
}
