import ImageOff from "lucide-react-native/icons/image-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StoredImage } from "@/components/attachments/stored-image"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import { useIsVisible } from "@/hooks/use-is-visible"

export interface DrawingImageProps {
  drawing: DrawingWithImage
}

/**
 * Fills its parent with the drawing at full resolution. That bitmap takes about 50 MB, so a hidden
 * screen keeps only the thumbnail, which also shows while the bitmap is decoded.
 */
export function DrawingImage({ drawing: { image } }: DrawingImageProps): ReactElement {
  const { t } = useTranslation()
  const isVisible = useIsVisible()
  const placeholder = (
    <View className="absolute inset-0 items-center justify-center gap-2 bg-card p-6">
      <Icon icon={ImageOff} size={24} tone="muted" />
      <Text variant="secondary" tone="muted" className="text-center">
        {t("drawings.missingImage")}
      </Text>
    </View>
  )

  if (image === null) return placeholder
  return (
    <View className="pointer-events-none absolute inset-0">
      {image.thumbnailUri !== null && (
        <StoredImage fileUri={image.thumbnailUri} contentFit="fill" placeholder={null} />
      )}
      {isVisible && (
        <StoredImage
          fileUri={image.fileUri}
          contentFit="fill"
          isZoomable
          placeholder={placeholder}
        />
      )}
    </View>
  )
}
