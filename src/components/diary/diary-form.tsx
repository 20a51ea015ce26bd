import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AttachmentField } from "@/components/attachments/attachment-field"
import { CopyLastEntryButton } from "@/components/diary/copy-last-entry-button"
import { WeatherSection } from "@/components/diary/weather-section"
import { WorkersSection } from "@/components/diary/workers-section"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import { saveDiaryEntry } from "@/database/repositories/diary-repository"
import { createDiaryFormSchema, type DiaryFormValues } from "@/domain/diary/diary-form"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useCloseSavedForm } from "@/hooks/projects/use-close-saved-form"
import { useFormatters } from "@/hooks/use-formatters"

export interface DiaryFormProps {
  projectId: string
  session: FormSession<DiaryFormValues>
}

export function DiaryForm({ projectId, session }: DiaryFormProps): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const diaryEntryId = session.identity.recordId
  const closeSavedForm = useCloseSavedForm(session.identity, "diary")
  const draftForm = useDraftForm({
    session,
    schema: createDiaryFormSchema(locale),
    saveRecord: (transaction, input) =>
      saveDiaryEntry(transaction, diaryEntryId, { ...input, projectId }),
  })
  const { form, draft } = draftForm
  const { control } = form

  return (
    <DraftFormScreen
      draftForm={draftForm}
      onSaved={closeSavedForm}
      title={diaryEntryId === null ? t("diary.newTitle") : t("diary.editTitle")}
    >
      <AttachmentField draft={draft} projectId={projectId} ownerType="diary" kind="photo" />
      <FormSection>
        {diaryEntryId === null && <CopyLastEntryButton form={form} projectId={projectId} />}
        <DateField control={control} name="date" label={t("diary.date")} />
        <TextField
          control={control}
          name="author"
          label={t("diary.author")}
          autoCapitalize="words"
        />
      </FormSection>
      <WeatherSection form={form} />
      <WorkersSection form={form} projectId={projectId} />
      <FormSection title={t("diary.report")}>
        <TextField
          control={control}
          name="workDone"
          label={t("diary.workDone")}
          placeholder={t("diary.workDonePlaceholder")}
          multiline
        />
        <TextField
          control={control}
          name="incidents"
          label={t("diary.incidents")}
          placeholder={t("diary.incidentsPlaceholder")}
          multiline
        />
      </FormSection>
    </DraftFormScreen>
  )
}
