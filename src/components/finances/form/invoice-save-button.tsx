import { useNavigation } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useToast } from "@/components/ui/toast"
import { listFileDifferences, type FileDifference } from "@/domain/finances/e-invoice-source"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { isDiscountPaidLate } from "@/domain/finances/rule-violations"
import type { DraftForm } from "@/hooks/drafts/use-draft-form"
import { useFormatters } from "@/hooks/use-formatters"

type SaveWarning =
  | { name: "late_discount"; discountDeadline: string }
  | { name: "file_difference"; differences: FileDifference[] }

export interface InvoiceSaveButtonProps {
  draftForm: DraftForm<InvoiceFormValues, InvoiceInput>
  currency: string
}

/** Saves the invoice, after asking about a late discount and about amounts that differ from the file. */
export function InvoiceSaveButton({
  draftForm: { form, draft },
  currency,
}: InvoiceSaveButtonProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { formatDate, formatMoney } = useFormatters()
  const navigation = useNavigation()
  const [warning, setWarning] = useState<SaveWarning | null>(null)

  function submitInvoice(): void {
    setWarning(null)
    draft.submitForm(() => {
      showToast(t("common.saved"), "success")
      navigation.goBack()
    })
  }

  function warnOrSubmit(invoice: InvoiceInput): void {
    const { discountDeadline } = invoice
    const differences = listFileDifferences(invoice, form.getValues("eInvoice"))
    if (discountDeadline !== null && isDiscountPaidLate(invoice)) {
      setWarning({ name: "late_discount", discountDeadline })
    } else if (differences.length > 0) {
      setWarning({ name: "file_difference", differences })
    } else {
      submitInvoice()
    }
  }

  function handleSave(): void {
    form
      .handleSubmit(warnOrSubmit)()
      .catch(() => showToast(t("common.errors.saveFailed"), "error"))
  }

  function handleSaveWithoutDiscount(): void {
    setWarning(null)
    form.setValue("discountTaken", false)
    handleSave()
  }

  function formatDifference({ name, formCents, fileCents }: FileDifference): string {
    return t(`eInvoice.${name}Difference`, {
      formAmount: formatMoney(formCents, currency),
      fileAmount: formatMoney(fileCents, currency),
    })
  }

  return (
    <>
      <Button label={t("common.save")} isLoading={draft.isSaving} onPress={handleSave} />
      {warning?.name === "late_discount" && (
        <ConfirmDialog
          isOpen
          title={t("finances.payment.lateTitle")}
          message={t("finances.payment.lateMessage", {
            date: formatDate(warning.discountDeadline),
          })}
          confirmLabel={t("finances.payment.saveWithoutDiscount")}
          onConfirm={handleSaveWithoutDiscount}
          onClose={() => setWarning(null)}
        />
      )}
      {warning?.name === "file_difference" && (
        <ConfirmDialog
          isOpen
          title={t("eInvoice.differenceTitle")}
          message={warning.differences.map(formatDifference).join("\n\n")}
          confirmLabel={t("eInvoice.saveAnyway")}
          onConfirm={submitInvoice}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  )
}
