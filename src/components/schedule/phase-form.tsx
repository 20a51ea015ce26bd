import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CompanyPickerField } from "@/components/companies/company-picker-field"
import { TradePickerField } from "@/components/companies/trade-picker-field"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { FormSection } from "@/components/form/form-section"
import { SwitchField } from "@/components/form/switch-field"
import { TextField } from "@/components/form/text-field"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { PhaseDatesSection } from "@/components/schedule/phase-dates-section"
import { PhaseProgressSection } from "@/components/schedule/phase-progress-section"
import { assignFirstRecordTrade } from "@/database/repositories/company-repository"
import {
  deleteSchedulePhase,
  saveSchedulePhase,
} from "@/database/repositories/schedule-phase-repository"
import { phaseFormSchema, type PhaseFormValues } from "@/domain/schedule/phase-form"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useCloseSavedForm } from "@/hooks/projects/use-close-saved-form"

export interface PhaseFormProps {
  projectId: string
  session: FormSession<PhaseFormValues>
}

export function PhaseForm({ projectId, session }: PhaseFormProps): ReactElement {
  const { t } = useTranslation()
  const phaseId = session.identity.recordId
  const draftForm = useDraftForm({
    session,
    schema: phaseFormSchema,
    saveRecord: async (transaction, input) => {
      await assignFirstRecordTrade(transaction, input)
      return saveSchedulePhase(transaction, phaseId, { ...input, projectId })
    },
  })
  const closeSavedForm = useCloseSavedForm(session.identity, "schedule")
  const { control } = draftForm.form

  return (
    <DraftFormScreen
      draftForm={draftForm}
      title={phaseId === null ? t("schedule.newTitle") : t("schedule.editTitle")}
      onSaved={closeSavedForm}
      headerRight={
        phaseId !== null && (
          <DeleteRecordButton
            projectId={projectId}
            label={t("schedule.delete")}
            dialogTitle={t("common.deleteTitle", { name: session.savedValues.name })}
            dialogMessage={t("schedule.deleteMessage")}
            deleteRecord={(transaction) => deleteSchedulePhase(transaction, phaseId)}
            onDeleted={draftForm.draft.closeDraft}
          />
        )
      }
    >
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t("schedule.name")}
          placeholder={t("schedule.namePlaceholder")}
          returnKeyType="done"
        />
        <SwitchField
          control={control}
          name="milestone"
          label={t("schedule.milestone")}
          hint={t("schedule.milestoneHint")}
        />
      </FormSection>
      <PhaseDatesSection form={draftForm.form} />
      <PhaseProgressSection form={draftForm.form} />
      <FormSection title={t("schedule.responsible")}>
        <CompanyPickerField
          control={control}
          name="companyId"
          tradeName="tradeId"
          projectId={projectId}
        />
        <TradePickerField control={control} name="tradeId" projectId={projectId} />
      </FormSection>
    </DraftFormScreen>
  )
}
