import Camera from "lucide-react-native/icons/camera"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { PickFailureBanner } from "@/components/attachments/pick-failure-banner"
import { CapturedPhotoSheet } from "@/components/capture/captured-photo-sheet"
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/ui/floating-button"
import type { Attachment } from "@/domain/entities/attachment"
import type { Project } from "@/domain/entities/project"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { useAttachmentPicker } from "@/hooks/attachments/use-attachment-picker"

export interface CaptureButtonProps {
  project: Project
}

/** Opens the camera, stores the photo, and only then asks which record it belongs to. */
export function CaptureButton({ project }: CaptureButtonProps): ReactElement {
  const { t } = useTranslation()
  const [photo, setPhoto] = useState<Attachment | null>(null)
  const picker = useAttachmentPicker({ onAdded: ([addedPhoto]) => setPhoto(addedPhoto) })

  function openCamera(): void {
    picker.openPicker("camera", buildStandaloneTarget(project.id, "photo"))
  }

  return (
    <>
      {/* The banner's fill is translucent in the dark theme, so it needs an opaque background. */}
      <View
        className="absolute right-4 left-4 rounded-xl bg-background"
        style={{ bottom: FLOATING_BUTTON_CLEARANCE }}
      >
        <PickFailureBanner picker={picker} />
      </View>
      <FloatingButton
        icon={Camera}
        label={t("capture.openCamera")}
        isLoading={picker.isPending}
        onPress={openCamera}
      />
      {photo !== null && <CapturedPhotoSheet photo={photo} onClose={() => setPhoto(null)} />}
    </>
  )
}
