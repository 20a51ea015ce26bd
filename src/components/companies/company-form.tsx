import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { TradePickerField } from "@/components/companies/trade-picker-field"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import { saveCompany } from "@/database/repositories/company-repository"
import { companyFormSchema, type CompanyFormValues } from "@/domain/companies/company-form"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"

export interface CompanyFormProps {
  projectId: string
  session: FormSession<CompanyFormValues>
}

export function CompanyForm({ projectId, session }: CompanyFormProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const companyId = session.identity.recordId
  const draftForm = useDraftForm({
    session,
    schema: companyFormSchema,
    saveRecord: (transaction, input) =>
      saveCompany(transaction, companyId, { ...input, projectId }),
  })
  const { control } = draftForm.form

  // A new company opens, because its contacts are added there.
  function openNewCompany(savedCompanyId: string): void {
    navigation.dispatch(
      StackActions.replace("CompanyDetail", { projectId, companyId: savedCompanyId }),
    )
  }

  return (
    <DraftFormScreen
      draftForm={draftForm}
      title={companyId === null ? t("companies.newTitle") : t("companies.editTitle")}
      onSaved={companyId === null ? openNewCompany : undefined}
    >
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t("companies.name")}
          autoCapitalize="words"
        />
        <TradePickerField control={control} name="tradeId" projectId={projectId} />
      </FormSection>
      <FormSection title={t("companies.details")}>
        <TextField control={control} name="address" label={t("companies.address")} multiline />
        <TextField control={control} name="note" label={t("companies.note")} multiline />
      </FormSection>
    </DraftFormScreen>
  )
}
