import { StackActions, useNavigation } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { useMemo, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { ChoiceField } from "@/components/form/choice-field"
import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import { PercentField } from "@/components/form/percent-field"
import { PickerField } from "@/components/form/picker-field"
import { TextField } from "@/components/form/text-field"
import { DeleteProjectDialog } from "@/components/projects/delete-project-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { saveProject } from "@/database/repositories/project-repository"
import { CURRENCIES } from "@/domain/currency"
import { PROJECT_STATUSES } from "@/domain/entities/project"
import { createProjectFormSchema, type ProjectFormValues } from "@/domain/projects/project-form"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useFormatters } from "@/hooks/use-formatters"

export interface ProjectFormProps {
  session: FormSession<ProjectFormValues>
}

export function ProjectForm({ session }: ProjectFormProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { locale } = useFormatters()
  const { projectId } = session.identity
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)
  const draftForm = useDraftForm({
    session,
    schema: useMemo(() => createProjectFormSchema(locale), [locale]),
    saveRecord: (transaction, input) => saveProject(transaction, projectId, input),
  })
  const { control } = draftForm.form

  function openNewProject(savedProjectId: string): void {
    navigation.dispatch(StackActions.replace("Project", { projectId: savedProjectId }))
  }

  return (
    <DraftFormScreen
      draftForm={draftForm}
      title={projectId === null ? t("projects.new") : t("projects.edit")}
      headerRight={
        projectId !== null && (
          <IconButton
            icon={Trash}
            label={t("projects.delete")}
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        )
      }
      onSaved={projectId === null ? openNewProject : undefined}
    >
      <FormSection title={t("projects.sections.site")}>
        <TextField control={control} name="name" label={t("projects.fields.name")} />
        <TextField control={control} name="client" label={t("projects.fields.client")} />
        <TextField
          control={control}
          name="siteAddress"
          label={t("projects.fields.siteAddress")}
          multiline
        />
      </FormSection>
      <FormSection title={t("projects.sections.progress")}>
        <ChoiceField
          control={control}
          name="status"
          label={t("projects.fields.status")}
          options={PROJECT_STATUSES.map((value) => ({
            value,
            label: t(`projects.statuses.${value}`),
          }))}
        />
        <DateField
          control={control}
          name="startDate"
          label={t("projects.fields.startDate")}
          isClearable
        />
        <DateField
          control={control}
          name="plannedEndDate"
          label={t("projects.fields.plannedEndDate")}
          isClearable
        />
      </FormSection>
      <FormSection title={t("projects.sections.money")}>
        <PercentField
          control={control}
          name="defaultVatRate"
          label={t("projects.fields.defaultVatRate")}
        />
        <PickerField
          control={control}
          name="currency"
          label={t("projects.fields.currency")}
          hint={projectId === null ? undefined : t("projects.currencyHint")}
          options={CURRENCIES.map((currency) => ({ value: currency, label: currency }))}
        />
      </FormSection>
      {projectId !== null && isDeleteDialogOpen && (
        <DeleteProjectDialog
          projectId={projectId}
          projectName={session.savedValues.name}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={draftForm.draft.closeDraft}
        />
      )}
    </DraftFormScreen>
  )
}
