import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { FormSection } from "@/components/form/form-section"
import { PhoneAndEmailFields } from "@/components/form/phone-and-email-fields"
import { TextField } from "@/components/form/text-field"
import { Text } from "@/components/ui/text"
import { updateSettings } from "@/database/repositories/settings-repository"
import {
  SENDER_RECORD_ID,
  senderFormSchema,
  type SenderFormValues,
} from "@/domain/settings/sender-form"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"

export interface SenderFormProps {
  session: FormSession<SenderFormValues>
}

export function SenderForm({ session }: SenderFormProps): ReactElement {
  const { t } = useTranslation()
  const draftForm = useDraftForm({
    session,
    schema: senderFormSchema,
    async saveRecord(transaction, sender) {
      await updateSettings(transaction, { sender })
      return SENDER_RECORD_ID
    },
  })
  const { control } = draftForm.form

  return (
    <DraftFormScreen draftForm={draftForm} title={t("settings.sender.title")}>
      <Text variant="secondary" tone="muted">
        {t("settings.sender.explanation")}
      </Text>
      <FormSection>
        <TextField
          control={control}
          name="name"
          label={t("settings.sender.name")}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="companyName"
          label={t("settings.sender.companyName")}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="address"
          label={t("settings.sender.address")}
          multiline
        />
        <PhoneAndEmailFields control={control} phoneName="phone" emailName="email" />
      </FormSection>
    </DraftFormScreen>
  )
}
