import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit"

import { FittedPhoto } from "@/components/attachments/fitted-photo"
import { OwnerRecordLink } from "@/components/attachments/owner-record-link"
import { useLayoutSize } from "@/components/attachments/use-layout-size"
import { ViewerActions } from "@/components/attachments/viewer-actions"
import { ViewerHeader } from "@/components/attachments/viewer-header"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import type { PhotoDetails } from "@/domain/documents/attachment-details"
import { describeAttachment } from "@/i18n/describe-document"

/** The current photo and its two neighbours. Each takes about 20 MB once decoded. */
const MOUNTED_PHOTO_COUNT = 3
const PHOTO_GAP = 16

export interface PhotoViewerProps {
  photos: PhotoDetails[]
  initialAttachmentId: string
  /** Offers to delete the photo and to open its record. */
  hasRecordActions: boolean
}

export function PhotoViewer({
  photos,
  initialAttachmentId,
  hasRecordActions,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation()
  const galleryRef = useRef<GalleryRefType>(null)
  const [containerSize, handleLayout] = useLayoutSize()
  const [index, setIndex] = useState(() => photos.findIndex(({ id }) => id === initialAttachmentId))
  const photo = photos[index]
  // A deleted photo leaves the list while the screen is closing.
  if (photo === undefined) return null

  const hasSeveralPhotos = photos.length > 1
  const position = t("attachments.viewer.position", { number: index + 1, total: photos.length })

  return (
    <>
      <ViewerHeader attachment={photo} canDelete={hasRecordActions} />
      <View
        accessible
        role="img"
        aria-label={describeAttachment(photo, t)}
        className="flex-1"
        onLayout={handleLayout}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={({ id }) => id}
          initialIndex={index}
          windowSize={MOUNTED_PHOTO_COUNT}
          gap={PHOTO_GAP}
          tapOnEdgeToItem={false}
          // In "bounce" mode, swiping stays disabled when `setIndex` interrupts the bounce.
          scaleMode="clamp"
          // Gallery renders an item again only for a new `renderItem`, so this must not be memoized.
          renderItem={(item) => <FittedPhoto photo={item} containerSize={containerSize} />}
          onIndexChange={setIndex}
        />
      </View>
      <View className="min-h-14 flex-row items-center gap-1 px-1">
        {hasSeveralPhotos && (
          <IconButton
            icon={ChevronLeft}
            label={t("attachments.viewer.previous")}
            disabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
        )}
        <View className="flex-1 items-center">
          {hasRecordActions && <OwnerRecordLink attachment={photo} />}
          {!hasRecordActions && hasSeveralPhotos && (
            <Text variant="secondary" tone="muted" isTabular>
              {position}
            </Text>
          )}
        </View>
        {hasSeveralPhotos && (
          <IconButton
            icon={ChevronRight}
            label={t("attachments.viewer.next")}
            disabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        )}
      </View>
      <ViewerActions attachment={photo} />
    </>
  )
}
