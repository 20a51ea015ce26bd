import type { ReactElement } from "react"
import { View, type ViewProps } from "react-native"

import { VectorOverlay } from "@/components/attachments/vector-overlay"
import { useThemeColor } from "@/components/ui/use-theme-color"
import { buildSignatureGraphic, SIGNATURE_ASPECT_RATIO } from "@/domain/diary/signature-graphic"
import type { Signature } from "@/domain/entities/diary-entry"

export interface SignatureImageProps extends Omit<ViewProps, "style"> {
  signature: Signature
}

export function SignatureImage({
  signature,
  children,
  ...props
}: SignatureImageProps): ReactElement {
  const color = useThemeColor("foreground")
  return (
    <View style={{ aspectRatio: SIGNATURE_ASPECT_RATIO }} {...props}>
      <VectorOverlay graphic={buildSignatureGraphic(signature, color)} />
      {children}
    </View>
  )
}
