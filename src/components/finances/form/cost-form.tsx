import { useMemo, type ReactElement } from "react"
import { FormProvider, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { TradePickerField } from "@/components/companies/trade-picker-field"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { CalculationPanel } from "@/components/finances/calculation-panel"
import { CalculationRows } from "@/components/finances/calculation-rows"
import { AmountFields } from "@/components/finances/form/amount-fields"
import { GrossModeButton } from "@/components/finances/form/gross-mode-button"
import { ReceiptLayout } from "@/components/finances/form/receipt-layout"
import { ChoiceField } from "@/components/form/choice-field"
import { DateField } from "@/components/form/date-field"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { deleteCostItem, saveCostItem } from "@/database/repositories/cost-item-repository"
import { COST_CATEGORIES } from "@/domain/entities/cost-item"
import type { Project } from "@/domain/entities/project"
import { listGrossSteps } from "@/domain/finances/calculation-steps"
import { createCostFormSchema, type CostFormValues } from "@/domain/finances/cost-form"
import { FieldReader } from "@/domain/finances/field-reader"
import { readAmountFields } from "@/domain/finances/read-amount-fields"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useCloseSavedForm } from "@/hooks/projects/use-close-saved-form"
import { useFormatters } from "@/hooks/use-formatters"

export interface CostFormProps {
  project: Project
  session: FormSession<CostFormValues>
}

export function CostForm({ project, session }: CostFormProps): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const { id: projectId, currency } = project
  const costItemId = session.identity.recordId
  const closeSavedForm = useCloseSavedForm(session.identity, "finances")
  const draftForm = useDraftForm({
    session,
    schema: useMemo(() => createCostFormSchema(projectId, locale), [projectId, locale]),
    saveRecord: (transaction, input) => saveCostItem(transaction, costItemId, input),
  })
  const { form, draft } = draftForm
  const { control } = form
  const steps = useWatch({
    control,
    compute: (values: CostFormValues) =>
      listGrossSteps(readAmountFields(values, new FieldReader(locale))),
  })

  return (
    <DraftFormScreen
      draftForm={draftForm}
      onSaved={closeSavedForm}
      title={costItemId === null ? t("finances.form.newCost") : t("finances.form.editCost")}
      headerRight={
        costItemId !== null && (
          <DeleteRecordButton
            projectId={projectId}
            label={t("finances.form.deleteCost")}
            dialogTitle={t("common.deleteTitle", { name: session.savedValues.title })}
            dialogMessage={t("finances.form.deleteCostMessage")}
            deleteRecord={(transaction) => deleteCostItem(transaction, costItemId)}
            onDeleted={draft.closeDraft}
          />
        )
      }
    >
      <FormProvider {...form}>
        <ReceiptLayout
          draft={draft}
          projectId={projectId}
          ownerType="cost"
          isReceiptFirst={session.unsavedAttachments.length > 0}
        >
          <FormSection>
            <TextField control={control} name="title" label={t("finances.fields.title")} />
            <ChoiceField
              control={control}
              name="category"
              label={t("finances.fields.category")}
              options={COST_CATEGORIES.map((value) => ({
                value,
                label: t(`finances.categories.${value}`),
              }))}
            />
            <DateField control={control} name="date" label={t("finances.fields.date")} />
            <TradePickerField control={control} name="tradeId" projectId={projectId} />
          </FormSection>
          <FormSection title={t("finances.sections.amount")}>
            <AmountFields currency={currency} />
            <GrossModeButton />
            <CalculationPanel>
              <CalculationRows steps={steps} currency={currency} />
            </CalculationPanel>
          </FormSection>
        </ReceiptLayout>
      </FormProvider>
    </DraftFormScreen>
  )
}
