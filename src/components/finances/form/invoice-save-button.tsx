import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useSaveForm } from "@/components/drafts/use-save-form"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useToast } from "@/components/ui/toast"
import { getStatedAmounts } from "@/domain/e-invoice/map-e-invoice"
import { joinTexts } from "@/domain/join-texts"
import { listFileDifferences, type FileDifference } from "@/domain/finances/e-invoice-source"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { isDiscountPaidLate } from "@/domain/finances/rule-violations"
import type { DraftForm } from "@/hooks/drafts/use-draft-form"
import { useCloseSavedForm } from "@/hooks/projects/use-close-saved-form"
import { useFormatters } from "@/hooks/use-formatters"

type SaveWarning =
  | { name: "late_discount"; discountDeadline: string; paidCents: number; discountCents: number }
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
  const saveForm = useSaveForm(draft)
  const closeSavedForm = useCloseSavedForm(draft.identity, "finances")
  const [warning, setWarning] = useState<SaveWarning | null>(null)

  function submitInvoice(): void {
    setWarning(null)
    saveForm(closeSavedForm)
  }

  function warnOrSubmit(invoice: InvoiceInput): void {
    const { discountDeadline } = invoice
    const differences = listFileDifferences(invoice, form.getValues("eInvoice"))
    if (discountDeadline !== null && isDiscountPaidLate(invoice)) {
      const { paidCents, discountCents } = calculateUnsignedAmounts(invoice)
      setWarning({ name: "late_discount", discountDeadline, paidCents, discountCents })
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

  function formatBilledEarlier(): string | null {
    const { eInvoice, prepaymentTreatment } = form.getValues()
    if (eInvoice === null || prepaymentTreatment !== "billed_earlier") return null
    const amount = formatMoney(getStatedAmounts(eInvoice).prepaidCents, currency)
    return t("eInvoice.billedEarlier", { amount })
  }

  return (
    <>
      <Button label={t("common.save")} isLoading={draft.isSaving} onPress={handleSave} />
      {warning?.name === "late_discount" && (
        <ConfirmDialog
          isOpen
          title={t("finances.payment.lateTitle")}
          message={t("finances.payment.lateDialogMessage", {
            date: formatDate(warning.discountDeadline),
            paidAmount: formatMoney(warning.paidCents, currency),
            discountAmount: formatMoney(warning.discountCents, currency),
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
          message={joinTexts(
            [...warning.differences.map(formatDifference), formatBilledEarlier()],
            "\n\n",
          )}
          confirmLabel={t("eInvoice.saveAnyway")}
          onConfirm={submitInvoice}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  )
}
