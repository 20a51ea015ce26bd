import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DraftRestoredBanner } from "@/components/drafts/draft-restored-banner"
import { SaveErrorBanner } from "@/components/drafts/save-error-banner"
import { TextField } from "@/components/form/text-field"
import { QueryBoundary } from "@/components/query/query-boundary"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { useToast } from "@/components/ui/toast"
import { insertDiaryAddition } from "@/database/repositories/diary-repository"
import { additionFormSchema, type AdditionFormValues } from "@/domain/diary/addition-form"
import type { DiaryEntry } from "@/domain/entities/diary-entry"
import { useAdditionFormSessionQuery } from "@/hooks/diary/use-diary-session-queries"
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
    <Sheet isOpen={!sessionQuery.isPending} title={t("diary.addition.add")} onClose={onClose}>
      <QueryBoundary query={sessionQuery}>
        {(session) => <AdditionForm entry={entry} session={session} onClose={onClose} />}
      </QueryBoundary>
    </Sheet>
  )
}

function AdditionForm({
  entry,
  session,
  onClose,
}: AdditionSheetProps & { session: FormSession<AdditionFormValues> }): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { form, draft } = useDraftForm({
    session,
    schema: additionFormSchema,
    saveRecord: async (transaction, input) => {
      await insertDiaryAddition(transaction, entry.id, input)
      return entry.id
    },
  })

  function handleSaved(): void {
    showToast(t("common.saved"), "success")
    onClose()
  }

  return (
    <>
      <DraftRestoredBanner draft={draft} />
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
      <SaveErrorBanner draft={draft} />
      <Button
        label={t("common.save")}
        isLoading={draft.isSaving}
        onPress={() => draft.submitForm(handleSaved)}
      />
    </>
  )
}
