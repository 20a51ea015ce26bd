import FileText from "lucide-react-native/icons/file-text"
import ImageOff from "lucide-react-native/icons/image-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { StoredImage } from "@/components/attachments/stored-image"
import { VectorOverlay } from "@/components/attachments/vector-overlay"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { formatFileType } from "@/domain/attachments/file-type"
import { buildMarkupGraphic } from "@/domain/attachments/markup-graphic"
import type { Attachment } from "@/domain/entities/attachment"
import type { Size } from "@/domain/geometry"

export type ThumbnailSource = Pick<
  Attachment,
  "fileUri" | "thumbnailUri" | "widthPixels" | "heightPixels" | "markup"
>

export interface AttachmentThumbnailProps {
  attachment: ThumbnailSource
  /** Sets the size, which is 96 by default. */
  className?: string
  /** Overrides the size of `className`. */
  size?: Size
}

/** A cropped photo with its markup, or a tile that names the type of any other file. */
export function AttachmentThumbnail({
  attachment,
  className,
  size,
}: AttachmentThumbnailProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      className={twMerge(
        "size-24 items-center justify-center gap-1 overflow-hidden rounded-xl bg-muted",
        className,
      )}
      style={size}
    >
      {attachment.thumbnailUri === null ? (
        <>
          <Icon icon={FileText} size={28} tone="muted" />
          <Text variant="overline" tone="muted" numberOfLines={1}>
            {formatFileType(attachment) ?? t("attachments.file")}
          </Text>
        </>
      ) : (
        <StoredImage
          fileUri={attachment.thumbnailUri}
          placeholder={
            <View accessible role="img" aria-label={t("attachments.missingFile")}>
              <Icon icon={ImageOff} size={24} tone="muted" />
            </View>
          }
        >
          <VectorOverlay testID="photo-markup" graphic={buildMarkupGraphic(attachment)} />
        </StoredImage>
      )}
    </View>
  )
}
