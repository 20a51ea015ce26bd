import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { z } from "zod"

import { DraftRestoredBanner } from "@/components/drafts/draft-restored-banner"
import { SaveErrorBanner } from "@/components/drafts/save-error-banner"
import { TextField } from "@/components/form/text-field"
import { QueryBoundary } from "@/components/query/query-boundary"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { useToast } from "@/components/ui/toast"
import type { Transaction } from "@/database/database"
import type { FieldSchema } from "@/domain/form-fields"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import { useFormSessionQuery, type FormSession } from "@/hooks/drafts/use-form-session-query"

export interface TitleSheetProps<Title> {
  isOpen: boolean
  onClose: () => void
  projectId: string
  recordId: string
  savedTitle: string | null
  titleField: FieldSchema<Title>
  saveTitle: (transaction: Transaction, title: Title) => Promise<void>
}

/** Edits the title of an attachment or a plan. */
export function TitleSheet<Title>(props: TitleSheetProps<Title>): ReactElement | null {
  return props.isOpen ? <OpenTitleSheet {...props} /> : null
}

function OpenTitleSheet<Title>(props: TitleSheetProps<Title>): ReactElement {
  const { projectId, recordId, savedTitle, onClose } = props
  const { t } = useTranslation()
  const sessionQuery = useFormSessionQuery({ formName: "title", projectId, recordId }, () => ({
    title: savedTitle ?? "",
  }))
  return (
    <Sheet isOpen={!sessionQuery.isPending} title={t("documents.editTitle")} onClose={onClose}>
      <QueryBoundary query={sessionQuery}>
        {(session) => <TitleForm {...props} session={session} />}
      </QueryBoundary>
    </Sheet>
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
  const { showToast } = useToast()
  const { form, draft } = useDraftForm({
    session,
    schema: z.object({ title: titleField }),
    saveRecord: async (transaction, { title }) => {
      await saveTitle(transaction, title)
      return recordId
    },
  })

  function handleSave(): void {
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
        name="title"
        label={t("documents.title")}
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
      <SaveErrorBanner draft={draft} />
      <Button label={t("common.save")} isLoading={draft.isSaving} onPress={handleSave} />
    </>
  )
}
