import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, useWindowDimensions, View } from "react-native"

import { AttachmentTile } from "@/components/attachments/attachment-tile"
import { formatTileLabel } from "@/components/attachments/tile-label"
import { isPhoto } from "@/domain/attachments/photo"
import type { Attachment } from "@/domain/entities/attachment"
import { clampToRange, type Size } from "@/domain/geometry"
import { useOpenAttachment } from "@/hooks/attachments/use-open-attachment"

const TILE_HEIGHTS = { small: 80, medium: 96, large: 200 }
const MIN_ASPECT_RATIO = 9 / 16
const MAX_ASPECT_RATIO = 16 / 9
const GUTTER_WIDTH = 16
const MAX_SINGLE_TILE_HEIGHT = 300

type TileSize = keyof typeof TILE_HEIGHTS

export interface AttachmentStripProps {
  attachments: Attachment[]
  size?: TileSize
  /** Indents the first and last tile, for a strip that scrolls from edge to edge. */
  hasGutter?: boolean
  className?: string
}

/**
 * A large tile has its photo's proportions, so that no markup is cropped, and grows towards
 * `singleTileWidth` when it is the only one. The others are square.
 */
function calculateTileSize(
  attachment: Attachment,
  size: TileSize,
  singleTileWidth: number | null,
): Size {
  const rowHeight = TILE_HEIGHTS[size]
  if (size !== "large" || !isPhoto(attachment)) return { width: rowHeight, height: rowHeight }
  const { widthPixels, heightPixels } = attachment
  const aspectRatio = clampToRange(widthPixels / heightPixels, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO)
  const height =
    singleTileWidth === null
      ? rowHeight
      : Math.min(singleTileWidth / aspectRatio, MAX_SINGLE_TILE_HEIGHT)
  return { width: height * aspectRatio, height }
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
  const contentWidth = useWindowDimensions().width - 2 * GUTTER_WIDTH
  const singleTileWidth = attachments.length === 1 ? contentWidth : null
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
            size={calculateTileSize(attachment, size, singleTileWidth)}
            onPress={() => openAttachment(attachment)}
          />
        )}
      />
    </View>
  )
}
