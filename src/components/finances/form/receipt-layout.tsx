import type { ReactElement, ReactNode } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { AttachmentField } from "@/components/attachments/attachment-field"
import { FormSection } from "@/components/form/form-section"
import { TextField } from "@/components/form/text-field"
import type { DraftController } from "@/hooks/drafts/use-draft-form"

export interface ReceiptLayoutProps {
  draft: DraftController
  projectId: string
  ownerType: "invoice" | "cost"
  /** A form that opens with a receipt shows it first, because the user types from it. */
  isReceiptFirst: boolean
  children: ReactNode
}

/** Adds the receipts and the note to the sections of an invoice or cost form. */
export function ReceiptLayout({
  isReceiptFirst,
  children,
  ...fieldProps
}: ReceiptLayoutProps): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<{ note: string }>()
  const receiptSection = (
    <FormSection title={t("finances.sections.receipts")}>
      <AttachmentField {...fieldProps} kind="receipt" acceptsFiles />
    </FormSection>
  )

  return (
    <>
      {isReceiptFirst && receiptSection}
      {children}
      {!isReceiptFirst && receiptSection}
      <TextField control={control} name="note" label={t("finances.fields.note")} multiline />
    </>
  )
}
