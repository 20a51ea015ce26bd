import Camera from "lucide-react-native/icons/camera"
import { useEffect, useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import {
  AttachmentField,
  type AttachmentFieldHandle,
} from "@/components/attachments/attachment-field"
import { DefectFields } from "@/components/defects/defect-fields"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { Button } from "@/components/ui/button"
import { useToast } from "@/components/ui/toast"
import { saveDefectForm } from "@/database/repositories/defect-form-repository"
import {
  buildNextDefectFormValues,
  defectFormSchema,
  type DefectFormValues,
} from "@/domain/defects/defect-form"
import { formatDefectNumber } from "@/domain/entities/defect"
import type { PinPlacement } from "@/domain/entities/drawing"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"
import { useCloseScreen } from "@/hooks/use-close-screen"
import { assignFirstRecordTrade } from "@/database/repositories/company-repository"

export interface DefectFormProps {
  projectId: string
  session: FormSession<DefectFormValues>
  /** The position that the user last chose on a drawing. Each new value replaces the form's pin. */
  chosenPin: PinPlacement | null
}

export function DefectForm({ projectId, session, chosenPin }: DefectFormProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const closeScreen = useCloseScreen()
  const defectId = session.identity.recordId
  const isNew = defectId === null
  const project = useProjectQuery(projectId).data
  const nextNumber = project && project.lastDefectNumber + 1
  const draftForm = useDraftForm({
    session,
    schema: defectFormSchema,
    saveRecord: async (transaction, input) => {
      await assignFirstRecordTrade(transaction, input)
      return saveDefectForm(transaction, defectId, { ...input, projectId })
    },
  })
  const { form, draft, startNextRecord } = draftForm
  const { setValue } = form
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

  function saveNewDefect(onSaved: () => void): void {
    draft.submitForm(() => {
      showToast(t("defects.saved", { number: nextNumber }), "success")
      onSaved()
    })
  }

  function startNextDefect(): void {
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
        onPress={() => saveNewDefect(closeScreen)}
      />
      <Button
        icon={Camera}
        label={t("defects.saveAndNext")}
        isLoading={draft.isSaving}
        className="flex-1 px-3"
        onPress={() => saveNewDefect(startNextDefect)}
      />
    </View>
  )

  return (
    <DraftFormScreen
      // Remounting returns the next defect's form to its top.
      key={savedDefectCount}
      draftForm={draftForm}
      title={isNew ? t("defects.newTitle") : t("defects.editTitle")}
      subtitle={isNew && nextNumber ? formatDefectNumber(nextNumber) : undefined}
      footer={isNew ? newDefectFooter : undefined}
    >
      <AttachmentField
        ref={photoFieldRef}
        draft={draft}
        projectId={projectId}
        ownerType="defect"
        kind="photo"
      />
      <DefectFields projectId={projectId} form={form} hasPinField={isNew} />
    </DraftFormScreen>
  )
}
