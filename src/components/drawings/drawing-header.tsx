import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { TitleSheet } from "@/components/attachments/title-sheet"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { IconButton } from "@/components/ui/icon-button"
import { ScreenHeader } from "@/components/ui/screen-header"
import { deleteDrawing, renameDrawing } from "@/database/repositories/drawing-repository"
import type { Drawing } from "@/domain/entities/drawing"
import { createRequiredNameField } from "@/domain/form-fields"

const titleField = createRequiredNameField("defects.errors.titleRequired")

export interface DrawingHeaderProps {
  drawing: Drawing
}

export function DrawingHeader({
  drawing: { id, projectId, title },
}: DrawingHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isTitleSheetOpen, setIsTitleSheetOpen] = useState(false)

  return (
    <>
      <ScreenHeader
        title={title}
        right={
          <>
            <IconButton
              icon={Pencil}
              label={t("drawings.rename")}
              onPress={() => setIsTitleSheetOpen(true)}
            />
            <DeleteRecordButton
              projectId={projectId}
              label={t("drawings.delete")}
              dialogTitle={t("common.deleteTitle", { name: title })}
              dialogMessage={t("drawings.deleteMessage")}
              deleteRecord={(transaction) => deleteDrawing(transaction, id)}
            />
          </>
        }
        onBack={() => navigation.goBack()}
      />
      {isTitleSheetOpen && (
        <TitleSheet
          projectId={projectId}
          recordId={id}
          savedTitle={title}
          titleField={titleField}
          saveTitle={(transaction, newTitle) => renameDrawing(transaction, id, newTitle)}
          onClose={() => setIsTitleSheetOpen(false)}
        />
      )}
    </>
  )
}
