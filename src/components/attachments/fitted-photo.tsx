import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { fitContainer } from "react-native-zoom-toolkit"

import { MissingFileState } from "@/components/attachments/missing-file-state"
import { StoredImage } from "@/components/attachments/stored-image"
import { VectorOverlay } from "@/components/attachments/vector-overlay"
import { buildMarkupGraphic } from "@/domain/attachments/markup-graphic"
import type { Photo } from "@/domain/attachments/photo"
import type { Size } from "@/domain/geometry"

export interface FittedPhotoProps {
  photo: Photo
  containerSize: Size
  /** Drawn over the markup. */
  children?: ReactNode
}

/** The whole photo with its markup, at the largest size that fits `containerSize`. */
export function FittedPhoto({ photo, containerSize, children }: FittedPhotoProps): ReactElement {
  return (
    <View
      className="justify-center"
      style={fitContainer(photo.widthPixels / photo.heightPixels, containerSize)}
    >
      <StoredImage fileUri={photo.fileUri} isZoomable placeholder={<MissingFileState />}>
        <VectorOverlay testID="photo-markup" graphic={buildMarkupGraphic(photo)} />
        {children}
      </StoredImage>
    </View>
  )
}
