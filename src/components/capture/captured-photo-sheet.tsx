import { useNavigation } from "@react-navigation/native"
import Coins from "lucide-react-native/icons/coins"
import Construction from "lucide-react-native/icons/construction"
import FileImage from "lucide-react-native/icons/file-image"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AttachmentThumbnail } from "@/components/attachments/attachment-thumbnail"
import { Button } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list-row"
import { Sheet } from "@/components/ui/sheet"
import { useToast } from "@/components/ui/toast"
import { reassignAttachment } from "@/database/repositories/attachment-repository"
import { linkPhotoToDraft } from "@/database/repositories/draft-repository"
import type { Attachment } from "@/domain/entities/attachment"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { useProjectMutation } from "@/hooks/use-service-mutation"
import { useToday } from "@/hooks/use-today"
import { assignPhotoToDiary } from "@/services/diary/assign-photo-to-diary"

const FORM_ROUTE_NAMES = { defect: "DefectForm", invoice: "InvoiceForm", cost: "CostForm" } as const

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

  function keepInDocuments(): void {
    onClose()
    showToast(t("capture.keptAsDocument"))
  }

  const formMutation = useProjectMutation(
    projectId,
    (transaction, formName: keyof typeof FORM_ROUTE_NAMES) =>
      linkPhotoToDraft(transaction, formName, photo),
    {
      onSuccess: (_result, formName) => {
        onClose()
        navigation.navigate(FORM_ROUTE_NAMES[formName], { projectId })
      },
    },
  )
  const diaryMutation = useProjectMutation(
    projectId,
    (transaction) => assignPhotoToDiary(transaction, photo, today),
    {
      onSuccess: (diaryEntryId) => {
        onClose()
        if (diaryEntryId === null) navigation.navigate("DiaryForm", { projectId })
        else showToast(t("diary.photoAdded"), "success")
      },
    },
  )
  const documentMutation = useProjectMutation(
    projectId,
    (transaction) =>
      reassignAttachment(transaction, photo.id, buildStandaloneTarget(projectId, "document")),
    { onSuccess: keepInDocuments },
  )

  return (
    <Sheet isOpen title={t("capture.title")} className="gap-0 px-0" onClose={keepInDocuments}>
      <View className="gap-3 px-4 pb-2">
        <AttachmentThumbnail attachment={photo} className="h-40 w-full" />
        <Button
          icon={Construction}
          label={t("capture.defect")}
          onPress={() => formMutation.mutate("defect")}
        />
      </View>
      <ListRow icon={NotebookPen} label={t("capture.diary")} onPress={diaryMutation.mutate} />
      <ListRow
        icon={ReceiptText}
        label={t("capture.invoice")}
        onPress={() => formMutation.mutate("invoice")}
      />
      <ListRow icon={Coins} label={t("capture.cost")} onPress={() => formMutation.mutate("cost")} />
      <ListRow
        icon={FileImage}
        label={t("capture.document")}
        hasChevron={false}
        onPress={documentMutation.mutate}
      />
    </Sheet>
  )
}
