import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DeleteRecordButton } from "@/components/records/delete-record-button"
import type { InvoiceWithRelations } from "@/database/repositories/invoice-lookup-repository"
import { deleteInvoice } from "@/database/repositories/invoice-repository"
import { joinTexts } from "@/domain/join-texts"

export interface DeleteInvoiceButtonProps {
  invoice: InvoiceWithRelations
}

export function DeleteInvoiceButton({ invoice }: DeleteInvoiceButtonProps): ReactElement {
  const { t } = useTranslation()
  const { creditNotes, creditedInvoice } = invoice
  const consequences = [
    t("finances.detail.deleteMessage"),
    creditNotes.length > 0 && t("finances.detail.deleteKeepsCreditNotes"),
    creditedInvoice &&
      t("finances.detail.deleteRaisesAmountDue", { number: creditedInvoice.number }),
  ]

  return (
    <DeleteRecordButton
      projectId={invoice.projectId}
      label={t("finances.detail.delete")}
      dialogTitle={t("common.deleteTitle", { name: invoice.number })}
      dialogMessage={joinTexts(consequences, " ")}
      deleteRecord={(transaction) => deleteInvoice(transaction, invoice.id)}
    />
  )
}
