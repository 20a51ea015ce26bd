import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { z } from "zod"

import { DraftFormSheet, DraftFormSheetBody } from "@/components/drafts/draft-form-sheet"
import { useSaveForm } from "@/components/drafts/use-save-form"
import { TextField } from "@/components/form/text-field"
import type { Transaction } from "@/database/database"
import type { FieldSchema } from "@/domain/form-fields"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import { useFormSessionQuery, type FormSession } from "@/hooks/drafts/use-form-session-query"

export interface TitleSheetProps<Title> {
  onClose: () => void
  projectId: string
  recordId: string
  savedTitle: string | null
  titleField: FieldSchema<Title>
  saveTitle: (transaction: Transaction, title: Title) => Promise<void>
}

/** Edits the title of an attachment or a plan. */
export function TitleSheet<Title>(props: TitleSheetProps<Title>): ReactElement {
  const { projectId, recordId, savedTitle, onClose } = props
  const { t } = useTranslation()
  const sessionQuery = useFormSessionQuery({ formName: "title", projectId, recordId }, () => ({
    title: savedTitle ?? "",
  }))
  return (
    <DraftFormSheet title={t("documents.editTitle")} query={sessionQuery} onClose={onClose}>
      {(session) => <TitleForm {...props} session={session} />}
    </DraftFormSheet>
  )
}

function TitleForm<Title>({
  session,
  titleField,
  saveTitle,
  recordId,
  onClose,
}: TitleSheetProps<Title> & { session: FormSession<{ title: string }> }): ReactElement {
  const { t } = useTranslation()
  const { form, draft } = useDraftForm({
    session,
    schema: z.object({ title: titleField }),
    saveRecord: async (transaction, { title }) => {
      await saveTitle(transaction, title)
      return recordId
    },
  })
  const saveForm = useSaveForm(draft)

  return (
    <DraftFormSheetBody draft={draft} onSave={() => saveForm(onClose)}>
      <TextField
        control={form.control}
        name="title"
        label={t("documents.title")}
        returnKeyType="done"
        onSubmitEditing={() => saveForm(onClose)}
      />
    </DraftFormSheetBody>
  )
}
