import Eraser from "lucide-react-native/icons/eraser"
import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { StrokeSurface } from "@/components/attachments/stroke-surface"
import { SignatureImage } from "@/components/diary/signature-image"
import { DraftFormScreen } from "@/components/drafts/draft-form-screen"
import { FieldFrame } from "@/components/form/field-frame"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import { useField, type Field } from "@/components/form/use-field"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { useToast } from "@/components/ui/toast"
import { useThemeColor } from "@/components/ui/use-theme-color"
import { signDiaryEntry } from "@/database/repositories/diary-repository"
import { signatureFormSchema } from "@/domain/diary/signature-form"
import { buildSignatureGraphic } from "@/domain/diary/signature-graphic"
import type { DiaryEntry, Signature, SignatureInput } from "@/domain/entities/diary-entry"
import { useDraftForm } from "@/hooks/drafts/use-draft-form"
import type { FormSession } from "@/hooks/drafts/use-form-session-query"
import { useCloseScreen } from "@/hooks/use-close-screen"
import { useFormatters } from "@/hooks/use-formatters"

export interface SignatureFormProps {
  entry: DiaryEntry
  session: FormSession<SignatureInput>
}

export function SignatureForm({ entry, session }: SignatureFormProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { formatDate } = useFormatters()
  const closeScreen = useCloseScreen()
  const strokeColor = useThemeColor("foreground")
  const draftForm = useDraftForm({
    session,
    schema: signatureFormSchema,
    saveRecord: async (transaction, input) => {
      await signDiaryEntry(transaction, entry.id, input)
      return entry.id
    },
  })
  const { form, draft } = draftForm
  const label = t("diary.signature.label")
  const field: Field<Signature> = useField({ control: form.control, name: "signature", label })

  function handleSigned(): void {
    showToast(t("diary.signature.done"), "success")
    closeScreen()
  }

  return (
    <DraftFormScreen
      draftForm={draftForm}
      title={t("diary.signature.title")}
      subtitle={formatDate(entry.date, "full")}
      headerRight={
        <IconButton
          icon={Eraser}
          label={t("diary.signature.clear")}
          disabled={field.value.length === 0}
          onPress={() => field.setValue([])}
        />
      }
      footer={
        <Button
          label={t("diary.signature.confirm")}
          isLoading={draft.isSaving}
          onPress={() => draft.submitForm(handleSigned)}
        />
      }
    >
      <FormSection>
        <Banner tone="muted" icon={Lock} message={t("diary.signature.notice")} />
        <TextField
          control={form.control}
          name="signerName"
          label={t("diary.signature.signerName")}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <FieldFrame {...field.frameProps}>
          <View className="w-full max-w-lg overflow-hidden rounded-xl border border-input">
            <View className="absolute right-5 bottom-3 left-5 border-t border-border pt-2">
              <Text variant="caption" tone="muted" className="text-center">
                {t("diary.signature.hint")}
              </Text>
            </View>
            <SignatureImage signature={field.value}>
              <StrokeSurface
                label={label}
                buildGraphic={(points) => buildSignatureGraphic([points], strokeColor)}
                onStrokeEnd={(points) => field.setValue([...form.getValues("signature"), points])}
              />
            </SignatureImage>
          </View>
        </FieldFrame>
      </FormSection>
    </DraftFormScreen>
  )
}
