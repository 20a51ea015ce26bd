import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AttachmentField } from "@/components/attachments/attachment-field"
import { DraftRestoredBanner } from "@/components/drafts/draft-restored-banner"
import { SaveErrorBanner } from "@/components/drafts/save-error-banner"
import { TextField } from "@/components/form/text-field"
import { QueryBoundary } from "@/components/query/query-boundary"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { useToast } from "@/components/ui/toast"
import { saveDefectEventForm } from "@/database/repositories/defect-form-repository"
import { defectEventFormSchema, type DefectEventFormValues } from "@/domain/defects/defect-form"
import type { DefectAction } from "@/domain/defects/defect-status"
import { buildDraftKey } from "@/domain/drafts"
import type { Defect } from "@/domain/entities/defect"
import { useDefectEventSessionQuery } from "@/hooks/defects/use-defect-form-session-queries"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"

export interface DefectEventSheetProps {
  defect: Defect
  action: DefectAction | "comment"
  onClose: () => void
}

/** Asks for the comment and repair photos of a new history row. Closing it keeps them as a draft. */
export function DefectEventSheet(props: DefectEventSheetProps): ReactElement {
  const { defect, action, onClose } = props
  const { t } = useTranslation()
  const sessionQuery = useDefectEventSessionQuery(defect)
  const title = action === "comment" ? t("defects.addComment") : t(`defects.actions.${action}`)
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <QueryBoundary query={sessionQuery}>
        {(session) => <DefectEventForm {...props} session={session} />}
      </QueryBoundary>
    </Sheet>
  )
}

interface DefectEventFormProps extends DefectEventSheetProps {
  session: FormSession<DefectEventFormValues>
}

function DefectEventForm({ defect, action, session, onClose }: DefectEventFormProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { form, draft } = useDraftForm({
    session,
    schema: defectEventFormSchema,
    saveRecord: async (transaction, { comment }) => {
      const draftKey = buildDraftKey(session.identity)
      await saveDefectEventForm(transaction, defect.id, { action, comment, draftKey })
      return defect.id
    },
  })

  function handleSubmit(): void {
    const isEmpty = form.getValues("comment").trim() === "" && draft.addedAttachments.length === 0
    if (action === "comment" && isEmpty) {
      form.setError("comment", { message: "defects.errors.commentRequired" })
      return
    }
    draft.submitForm(() => {
      showToast(t("common.saved"), "success")
      onClose()
    })
  }

  return (
    <>
      <DraftRestoredBanner draft={draft} />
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
      <SaveErrorBanner draft={draft} />
      <Button
        label={action === "comment" ? t("common.save") : t(`defects.actions.${action}`)}
        isLoading={draft.isSaving}
        onPress={handleSubmit}
      />
    </>
  )
}
