import { useNavigation } from "@react-navigation/native"
import Coins from "lucide-react-native/icons/coins"
import Construction from "lucide-react-native/icons/construction"
import FileImage from "lucide-react-native/icons/file-image"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AttachmentThumbnail } from "@/components/attachments/attachment-thumbnail"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { useToast } from "@/components/ui/toast"
import { reassignAttachment } from "@/database/repositories/attachment-repository"
import type { Attachment } from "@/domain/entities/attachment"
import type { PhotoFormName } from "@/domain/entities/draft"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { useProjectMutation } from "@/hooks/use-service-mutation"
import { useToday } from "@/hooks/use-today"
import {
  assignCapturedPhoto,
  type AssignmentResult,
  type PhotoAssignment,
} from "@/services/attachments/assign-captured-photo"

const FORM_ROUTE_NAMES = {
  defect: "DefectForm",
  diary: "DiaryForm",
  invoice: "InvoiceForm",
  cost: "CostForm",
} as const

export interface CapturedPhotoSheetProps {
  /** Already stored as a standalone photo, which it remains when the sheet is dismissed. */
  photo: Attachment
  onClose: () => void
}

export function CapturedPhotoSheet({ photo, onClose }: CapturedPhotoSheetProps): ReactElement {
  const { projectId } = photo
  const { t } = useTranslation()
  const { showToast } = useToast()
  const navigation = useNavigation()
  const today = useToday()
  const [draftFormName, setDraftFormName] = useState<PhotoFormName | null>(null)

  function keepInDocuments(): void {
    onClose()
    showToast(t("capture.keptAsDocument"))
  }

  function handleAssigned(result: AssignmentResult, { formName }: PhotoAssignment): void {
    if (result === "needs_draft_resolution") {
      setDraftFormName(formName)
      return
    }
    onClose()
    if (result === "linked_to_draft") navigation.navigate(FORM_ROUTE_NAMES[formName], { projectId })
    else showToast(t("diary.photoAdded"), "success")
  }

  const { mutate: assignPhoto } = useProjectMutation(
    projectId,
    (transaction, assignment: PhotoAssignment) =>
      assignCapturedPhoto(transaction, photo, assignment, today),
    { onSuccess: handleAssigned },
  )
  const documentMutation = useProjectMutation(
    projectId,
    (transaction) =>
      reassignAttachment(transaction, photo.id, buildStandaloneTarget(projectId, "document")),
    { onSuccess: keepInDocuments },
  )

  if (draftFormName !== null) {
    return (
      <ConfirmDialog
        isOpen
        isDestructive
        title={t("capture.draftTitle")}
        message={t("capture.draftMessage")}
        confirmLabel={t("capture.replaceDraft")}
        secondaryAction={{
          label: t("capture.addToDraft"),
          onPress: () => assignPhoto({ formName: draftFormName, draftResolution: "continue" }),
        }}
        onConfirm={() => assignPhoto({ formName: draftFormName, draftResolution: "discard" })}
        onClose={() => setDraftFormName(null)}
      />
    )
  }
  return (
    <Sheet isOpen title={t("capture.title")} className="gap-0 px-0" onClose={keepInDocuments}>
      <View className="gap-3 px-4 pb-2">
        <AttachmentThumbnail attachment={photo} className="h-40 w-full" />
        <Button
          icon={Construction}
          label={t("capture.defect")}
          onPress={() => assignPhoto({ formName: "defect" })}
        />
      </View>
      <ListRow
        icon={NotebookPen}
        label={t("capture.diary")}
        onPress={() => assignPhoto({ formName: "diary" })}
      />
      <ListRow
        icon={ReceiptText}
        label={t("capture.invoice")}
        onPress={() => assignPhoto({ formName: "invoice" })}
      />
      <ListRow
        icon={Coins}
        label={t("capture.cost")}
        onPress={() => assignPhoto({ formName: "cost" })}
      />
      <ListRow
        icon={FileImage}
        label={t("capture.document")}
        hasChevron={false}
        onPress={documentMutation.mutate}
      />
    </Sheet>
  )
}
