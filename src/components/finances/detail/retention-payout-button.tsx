import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { useToast } from "@/components/ui/toast"
import { payOutRetention } from "@/database/repositories/invoice-repository"
import type { CalculatedInvoice } from "@/domain/finances/calculated-invoice"
import { calculateRetentionPayoutCents } from "@/domain/finances/invoice-amounts"
import { useFormatters } from "@/hooks/use-formatters"
import { useProjectMutation } from "@/hooks/use-service-mutation"
import { useToday } from "@/hooks/use-today"

export interface RetentionPayoutButtonProps {
  invoice: CalculatedInvoice
  currency: string
}

export function RetentionPayoutButton({
  invoice,
  currency,
}: RetentionPayoutButtonProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { formatMoney } = useFormatters()
  const today = useToday()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const payout = useProjectMutation(
    invoice.projectId,
    (transaction) => payOutRetention(transaction, invoice.id, today),
    {
      onSuccess: () => {
        setIsDialogOpen(false)
        showToast(t("common.saved"), "success")
      },
    },
  )

  return (
    <>
      <Button
        variant="secondary"
        label={t("finances.detail.payOutRetention")}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={t("finances.detail.payOutRetention")}
        message={t("finances.detail.payOutMessage", {
          amount: formatMoney(calculateRetentionPayoutCents(invoice), currency),
        })}
        confirmLabel={t("finances.detail.payOut")}
        isLoading={payout.isPending}
        onConfirm={() => payout.mutate()}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  )
}
