import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AttachmentField } from "@/components/attachments/attachment-field"
import { DraftFormSheet, DraftFormSheetBody } from "@/components/drafts/draft-form-sheet"
import { useSaveForm } from "@/components/drafts/use-save-form"
import { TextField } from "@/components/form/text-field"
import { saveDefectEventForm } from "@/database/repositories/defect-form-repository"
import { defectEventFormSchema, type DefectEventFormValues } from "@/domain/defects/defect-form"
import type { DefectEventAction } from "@/domain/defects/defect-status"
import { buildDraftKey } from "@/domain/drafts"
import type { Defect } from "@/domain/entities/defect"
import { useDefectEventSessionQuery } from "@/hooks/defects/use-form-session-queries"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"

export interface DefectEventSheetProps {
  defect: Defect
  action: DefectEventAction
  onClose: () => void
}

/** Asks for the comment and repair photos of a new history row. Closing it keeps them as a draft. */
export function DefectEventSheet(props: DefectEventSheetProps): ReactElement {
  const { defect, action, onClose } = props
  const { t } = useTranslation()
  const sessionQuery = useDefectEventSessionQuery(defect, action)
  const title = action === "comment" ? t("defects.addComment") : t(`defects.actions.${action}`)
  return (
    <DraftFormSheet title={title} query={sessionQuery} onClose={onClose}>
      {(session) => <DefectEventForm {...props} session={session} />}
    </DraftFormSheet>
  )
}

interface DefectEventFormProps extends DefectEventSheetProps {
  session: FormSession<DefectEventFormValues>
}

function DefectEventForm({ defect, action, session, onClose }: DefectEventFormProps): ReactElement {
  const { t } = useTranslation()
  const { form, draft } = useDraftForm({
    session,
    schema: defectEventFormSchema,
    saveRecord: async (transaction, { comment }) => {
      const draftKey = buildDraftKey(session.identity)
      await saveDefectEventForm(transaction, defect.id, { action, comment, draftKey })
      return defect.id
    },
  })
  const saveForm = useSaveForm(draft)

  function handleSave(): void {
    const isEmpty = form.getValues("comment").trim() === "" && draft.addedAttachments.length === 0
    if (action === "comment" && isEmpty) {
      form.setError("comment", { message: "defects.errors.commentRequired" })
    } else {
      saveForm(onClose)
    }
  }

  return (
    <DraftFormSheetBody
      draft={draft}
      saveLabel={action === "comment" ? undefined : t(`defects.actions.${action}`)}
      onSave={handleSave}
    >
      <TextField
        control={form.control}
        name="comment"
        label={t("defects.fields.comment")}
        placeholder={action === "comment" ? undefined : t("defects.fields.commentOptional")}
        multiline
        onValueChange={() => form.clearErrors()}
      />
      <AttachmentField
        draft={draft}
        projectId={defect.projectId}
        ownerType="defect"
        kind="photo"
        showsSavedAttachments={false}
      />
    </DraftFormSheetBody>
  )
}
