import { useNavigation } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import { useEffect, useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import {
  AttachmentField,
  type AttachmentFieldHandle,
} from "@/components/attachments/attachment-field"
import { DefectPinField } from "@/components/defects/defect-pin-field"
import { DefectRepairSection } from "@/components/defects/defect-repair-section"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import { Button } from "@/components/ui/button"
import { useToast } from "@/components/ui/toast"
import { saveDefectForm } from "@/database/repositories/defect-form-repository"
import {
  buildNextDefectFormValues,
  defectFormSchema,
  type DefectFormValues,
} from "@/domain/defects/defect-form"
import type { PinPlacement } from "@/domain/entities/drawing"
import { useDefectSuggestionsQuery } from "@/hooks/defects/use-defect-queries"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"

export interface DefectFormProps {
  projectId: string
  session: FormSession<DefectFormValues>
  /** The position that the user last chose on a drawing. Each new value replaces the form's pin. */
  chosenPin: PinPlacement | null
}

export function DefectForm({ projectId, session, chosenPin }: DefectFormProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const navigation = useNavigation()
  const defectId = session.identity.recordId
  const isNew = defectId === null
  const project = useProjectQuery(projectId).data
  const suggestions = useDefectSuggestionsQuery(projectId).data
  const draftForm = useDraftForm({
    session,
    schema: defectFormSchema,
    saveRecord: (transaction, input) =>
      saveDefectForm(transaction, defectId, { ...input, projectId }),
  })
  const { form, draft, startNextRecord } = draftForm
  const { control, setValue } = form
  const photoFieldRef = useRef<AttachmentFieldHandle>(null)
  const isCameraRequestedRef = useRef(false)
  const [savedDefectCount, setSavedDefectCount] = useState(0)

  useEffect(() => {
    if (chosenPin !== null) setValue("pin", chosenPin)
  }, [chosenPin, setValue])

  // The photo field of the next defect exists only after a render, and is inactive during a save.
  useEffect(() => {
    if (!isCameraRequestedRef.current || draft.isSaving) return
    isCameraRequestedRef.current = false
    photoFieldRef.current?.openPicker("camera")
  }, [savedDefectCount, draft.isSaving])

  function closeForm(): void {
    showToast(t("common.saved"), "success")
    navigation.goBack()
  }

  function startNextDefect(): void {
    showToast(t("common.saved"), "success")
    startNextRecord(buildNextDefectFormValues(form.getValues()))
    setSavedDefectCount((count) => count + 1)
    isCameraRequestedRef.current = true
  }

  const newDefectFooter = (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        label={t("common.save")}
        disabled={draft.isSaving}
        className="px-4"
        onPress={() => draft.submitForm(closeForm)}
      />
      <Button
        icon={Camera}
        label={t("defects.saveAndNext")}
        isLoading={draft.isSaving}
        className="flex-1 px-3"
        onPress={() => draft.submitForm(startNextDefect)}
      />
    </View>
  )

  return (
    <DraftFormScreen
      // Remounting returns the next defect's form to its top.
      key={savedDefectCount}
      draftForm={draftForm}
      title={isNew ? t("defects.newTitle") : t("defects.editTitle")}
      subtitle={isNew && project ? `#${project.lastDefectNumber + 1}` : undefined}
      footer={isNew ? newDefectFooter : undefined}
    >
      <AttachmentField
        ref={photoFieldRef}
        draft={draft}
        projectId={projectId}
        ownerType="defect"
        kind="photo"
      />
      <FormSection>
        <TextField
          control={control}
          name="title"
          label={t("defects.fields.title")}
          placeholder={t("defects.fields.titlePlaceholder")}
          suggestions={suggestions?.titles}
        />
        <TextField
          control={control}
          name="location"
          label={t("defects.fields.location")}
          placeholder={t("defects.fields.locationPlaceholder")}
          suggestions={suggestions?.locations}
        />
        {isNew && <DefectPinField projectId={projectId} control={control} />}
        <TextField
          control={control}
          name="description"
          label={t("defects.fields.description")}
          multiline
        />
      </FormSection>
      <DefectRepairSection projectId={projectId} form={form} />
    </DraftFormScreen>
  )
}
