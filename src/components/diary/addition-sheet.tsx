import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DraftFormSheet, DraftFormSheetBody } from "@/components/drafts/draft-form-sheet"
import { useSaveForm } from "@/components/drafts/use-save-form"
import { TextField } from "@/components/form/text-field"
import { insertDiaryAddition } from "@/database/repositories/diary-repository"
import { additionFormSchema, type AdditionFormValues } from "@/domain/diary/addition-form"
import type { DiaryEntry } from "@/domain/entities/diary-entry"
import { useAdditionFormSessionQuery } from "@/hooks/diary/use-form-session-queries"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"

export interface AdditionSheetProps {
  entry: DiaryEntry
  onClose: () => void
}

export function AdditionSheet({ entry, onClose }: AdditionSheetProps): ReactElement {
  const { t } = useTranslation()
  const sessionQuery = useAdditionFormSessionQuery(entry)
  return (
    <DraftFormSheet title={t("diary.addition.add")} query={sessionQuery} onClose={onClose}>
      {(session) => <AdditionForm entry={entry} session={session} onClose={onClose} />}
    </DraftFormSheet>
  )
}

function AdditionForm({
  entry,
  session,
  onClose,
}: AdditionSheetProps & { session: FormSession<AdditionFormValues> }): ReactElement {
  const { t } = useTranslation()
  const { form, draft } = useDraftForm({
    session,
    schema: additionFormSchema,
    saveRecord: async (transaction, input) => {
      await insertDiaryAddition(transaction, entry.id, input)
      return entry.id
    },
  })
  const saveForm = useSaveForm(draft)

  return (
    <DraftFormSheetBody draft={draft} onSave={() => saveForm(onClose)}>
      <TextField
        control={form.control}
        name="text"
        label={t("diary.addition.text")}
        hint={t("diary.addition.hint")}
        multiline
      />
      <TextField
        control={form.control}
        name="author"
        label={t("diary.author")}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </DraftFormSheetBody>
  )
}
