import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { LoadingState } from "@/components/ui/loading-state"
import { Sheet } from "@/components/ui/sheet"
import { EInvoiceError } from "@/domain/e-invoice/e-invoice-error"
import type { EInvoiceImport } from "@/hooks/finances/use-e-invoice-import"

export interface ImportDialogProps {
  eInvoiceImport: EInvoiceImport
  projectCurrency: string
  onOpenDraft: () => void
}

/** Shows the current step of importing an electronic invoice. */
export function ImportDialog({
  eInvoiceImport,
  projectCurrency,
  onOpenDraft,
}: ImportDialogProps): ReactElement | null {
  const { t } = useTranslation()
  const { state, startImport, resetImport } = eInvoiceImport

  function formatError(error: Error): string {
    if (!(error instanceof EInvoiceError)) return t("common.errors.writeFailed")
    return t(`eInvoice.errors.${error.reason}`, { fileCurrency: error.currency, projectCurrency })
  }

  function handleOpenDraft(): void {
    resetImport()
    onOpenDraft()
  }

  switch (state.step) {
    case "idle":
      return null
    case "reading":
      return (
        <Sheet isOpen isDismissible={false} title={t("eInvoice.reading")} onClose={resetImport}>
          <LoadingState />
        </Sheet>
      )
    case "confirming_replacement":
      return (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t("eInvoice.draftTitle")}
          message={t("eInvoice.draftMessage")}
          confirmLabel={t("eInvoice.replaceDraft")}
          secondaryAction={{ label: t("eInvoice.openDraft"), onPress: handleOpenDraft }}
          onConfirm={() => startImport({ replacesDraft: true })}
          onClose={resetImport}
        />
      )
    case "failed":
      return (
        <ConfirmDialog
          isOpen
          title={t("eInvoice.failedTitle")}
          message={formatError(state.error)}
          confirmLabel={t("eInvoice.chooseAnotherFile")}
          onConfirm={() => startImport({ replacesDraft: false })}
          onClose={resetImport}
        />
      )
  }
}
