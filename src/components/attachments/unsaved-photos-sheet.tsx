import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Sheet } from "@/components/ui/sheet"
import { useToast } from "@/components/ui/toast"
import { useAttachmentPicker } from "@/hooks/attachments/use-attachment-picker"
import { useServiceMutation } from "@/hooks/use-service-mutation"
import type { PickFailure } from "@/services/attachments/pick-attachments"
import { discardUnsavedPhotos } from "@/services/attachments/recover-pending-photos"

export interface UnsavedPhotosSheetProps {
  initialFailures: PickFailure[]
}

/** Offers the photos that an earlier process did not store. Closing it keeps them for the next launch. */
export function UnsavedPhotosSheet({
  initialFailures,
}: UnsavedPhotosSheetProps): ReactElement | null {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { failures, isPending, dismissFailures, retryUnsavedPhotos } = useAttachmentPicker({
    initialFailures,
    onAdded: () => showToast(t("common.saved"), "success"),
  })
  const discardMutation = useServiceMutation<void>(discardUnsavedPhotos, {
    onSuccess: dismissFailures,
  })
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  if (failures.length === 0) return null

  const discardLabel = t("attachments.unsaved.discard", { count: failures.length })
  return (
    <>
      <Sheet
        isOpen={!isConfirmingDiscard}
        title={t("attachments.unsaved.title", { count: failures.length })}
        onClose={dismissFailures}
      >
        {retryUnsavedPhotos ? (
          <>
            <Banner tone="warning" message={t("attachments.unsaved.retryMessage")} />
            <View className="gap-2">
              <Button label={t("ui.retry")} isLoading={isPending} onPress={retryUnsavedPhotos} />
              <Button
                variant="destructive"
                label={discardLabel}
                disabled={isPending}
                onPress={() => setIsConfirmingDiscard(true)}
              />
            </View>
          </>
        ) : (
          <Banner tone="destructive" message={t("attachments.unsaved.unreadableMessage")} />
        )}
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        isDestructive
        title={discardLabel}
        message={t("attachments.unsaved.discardMessage")}
        confirmLabel={t("common.draft.confirmDiscard")}
        onConfirm={() => discardMutation.mutate()}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  )
}
