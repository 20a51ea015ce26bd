import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"

import { AttachmentTile } from "@/components/attachments/attachment-tile"
import { formatTileLabel } from "@/components/attachments/tile-label"
import type { Attachment } from "@/domain/entities/attachment"
import { useOpenAttachment } from "@/hooks/attachments/use-open-attachment"

const TILE_CLASS_NAMES = { small: "size-20", medium: "size-24", large: "size-40" }
const GUTTER_WIDTH = 16

export interface AttachmentStripProps {
  attachments: Attachment[]
  size?: keyof typeof TILE_CLASS_NAMES
  /** Indents the first and last tile, for a strip that scrolls from edge to edge. */
  hasGutter?: boolean
  className?: string
}

function TileGap(): ReactElement {
  return <View className="w-2" />
}

/** A record's attachments in a row that scrolls sideways. Each one opens in its viewer. */
export function AttachmentStrip({
  attachments,
  size = "medium",
  hasGutter = false,
  className,
}: AttachmentStripProps): ReactElement | null {
  const { t } = useTranslation()
  const openAttachment = useOpenAttachment(attachments)
  if (attachments.length === 0) return null

  return (
    <View className={className}>
      <FlatList
        horizontal
        data={attachments}
        keyExtractor={({ id }) => id}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: hasGutter ? GUTTER_WIDTH : 0 }}
        ItemSeparatorComponent={TileGap}
        renderItem={({ item: attachment, index }) => (
          <AttachmentTile
            attachment={attachment}
            label={formatTileLabel(attachment, index, t)}
            className={TILE_CLASS_NAMES[size]}
            onPress={() => openAttachment(attachment)}
          />
        )}
      />
    </View>
  )
}
