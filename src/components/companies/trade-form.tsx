import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { AmountField } from "@/components/form/amount-field"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { deleteTrade, saveTrade } from "@/database/repositories/trade-repository"
import { createTradeFormSchema, type TradeFormValues } from "@/domain/companies/trade-form"
import type { Project } from "@/domain/entities/project"
import { useTradesQuery } from "@/hooks/companies/use-company-queries"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useFormatters } from "@/hooks/use-formatters"

export interface TradeFormProps {
  project: Project
  session: FormSession<TradeFormValues>
}

export function TradeForm({ project, session }: TradeFormProps): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const tradeId = session.identity.recordId
  const otherTradeNames = (useTradesQuery(project.id).data ?? [])
    .filter((trade) => trade.id !== tradeId)
    .map((trade) => trade.name)
  const draftForm = useDraftForm({
    session,
    schema: createTradeFormSchema(locale, otherTradeNames),
    saveRecord: (transaction, input) =>
      saveTrade(transaction, tradeId, { ...input, projectId: project.id }),
  })
  const { control } = draftForm.form

  return (
    <DraftFormScreen
      draftForm={draftForm}
      title={tradeId === null ? t("trades.newTitle") : t("trades.editTitle")}
      headerRight={
        tradeId !== null && (
          <DeleteRecordButton
            projectId={project.id}
            label={t("trades.delete")}
            dialogTitle={t("common.deleteTitle", { name: session.savedValues.name })}
            dialogMessage={t("trades.deleteMessage")}
            deleteRecord={(transaction) => deleteTrade(transaction, tradeId)}
            onDeleted={draftForm.draft.closeDraft}
          />
        )
      }
    >
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t("trades.name")}
          placeholder={t("trades.namePlaceholder")}
        />
        <AmountField
          control={control}
          name="budget"
          label={t("trades.budget")}
          hint={t("trades.budgetHint")}
          currency={project.currency}
        />
      </FormSection>
    </DraftFormScreen>
  )
}
