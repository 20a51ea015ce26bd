import { Image, type ImageContentFit } from "expo-image"
import { useState, type ReactNode } from "react"
import { StyleSheet } from "react-native"

import { useAdapters } from "@/hooks/use-service-context"
import { resolveStoredUri } from "@/services/files/file-locations"

export interface StoredImageProps {
  /** Relative to the data directory. */
  fileUri: string
  contentFit?: ImageContentFit
  /** Decodes the full resolution instead of the view's size, which would blur when enlarged. */
  isZoomable?: boolean
  /** Replaces the image and `children` when the file is missing or cannot be decoded. */
  placeholder: ReactNode
  /** Drawn over the image. */
  children?: ReactNode
}

/** Fills its parent with a stored image file. */
export function StoredImage({
  fileUri,
  contentFit = "cover",
  isZoomable = false,
  placeholder,
  children,
}: StoredImageProps): ReactNode {
  const { fileStore } = useAdapters()
  // A boolean would carry over to the next file when a list recycles this component.
  const [failedFileUri, setFailedFileUri] = useState<string | null>(null)
  if (failedFileUri === fileUri) return placeholder

  return (
    <>
      <Image
        testID="stored-image"
        source={{ uri: resolveStoredUri(fileStore, fileUri) }}
        recyclingKey={fileUri}
        // The disk cache would keep a copy of the image after its record is deleted.
        cachePolicy="memory"
        contentFit={contentFit}
        allowDownscaling={!isZoomable}
        style={StyleSheet.absoluteFill}
        onError={() => setFailedFileUri(fileUri)}
      />
      {children}
    </>
  )
}
