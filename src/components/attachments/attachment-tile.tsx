import type { ReactElement } from "react"
import { View } from "react-native"

import { AttachmentThumbnail } from "@/components/attachments/attachment-thumbnail"
import { PressableScale } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"
import type { Attachment } from "@/domain/entities/attachment"
import type { Size } from "@/domain/geometry"

export interface AttachmentTileProps {
  attachment: Attachment
  label: string
  size?: Size
  onPress: () => void
}

/** A thumbnail that opens its attachment. A file has no preview, so its tile shows `label`. */
export function AttachmentTile({
  attachment,
  label,
  size,
  onPress,
}: AttachmentTileProps): ReactElement {
  return (
    <PressableScale aria-label={label} onPress={onPress}>
      <AttachmentThumbnail attachment={attachment} size={size} />
      {attachment.thumbnailUri === null && (
        <View className="absolute right-2 bottom-1.5 left-2">
          <Text variant="caption" numberOfLines={1} className="text-center">
            {label}
          </Text>
        </View>
      )}
    </PressableScale>
  )
}
