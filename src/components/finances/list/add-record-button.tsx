import { useNavigation } from "@react-navigation/native"
import Coins from "lucide-react-native/icons/coins"
import FileInput from "lucide-react-native/icons/file-input"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ImportDialog } from "@/components/finances/e-invoice/import-dialog"
import { ActionSheet } from "@/components/ui/action-sheet"
import { FloatingButton } from "@/components/ui/floating-button"
import type { Project } from "@/domain/entities/project"
import { useEInvoiceImport } from "@/hooks/finances/use-e-invoice-import"

export interface AddRecordButtonProps {
  project: Project
}

export function AddRecordButton({ project }: AddRecordButtonProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const eInvoiceImport = useEInvoiceImport(project, openInvoiceForm)

  function openInvoiceForm(): void {
    navigation.navigate("InvoiceForm", { projectId: project.id })
  }

  return (
    <>
      <FloatingButton label={t("finances.list.add")} onPress={() => setIsSheetOpen(true)} />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t("common.add")}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            label: t("finances.kinds.standard"),
            sublabel: t("finances.list.addInvoiceHint"),
            icon: ReceiptText,
            onPress: openInvoiceForm,
          },
          {
            label: t("finances.list.addCost"),
            sublabel: t("finances.list.addCostHint"),
            icon: Coins,
            onPress: () => navigation.navigate("CostForm", { projectId: project.id }),
          },
          {
            label: t("eInvoice.action"),
            sublabel: t("eInvoice.actionHint"),
            icon: FileInput,
            onPress: () => eInvoiceImport.startImport({ replacesDraft: false }),
          },
        ]}
      />
      <ImportDialog
        eInvoiceImport={eInvoiceImport}
        projectCurrency={project.currency}
        onOpenDraft={openInvoiceForm}
      />
    </>
  )
}
