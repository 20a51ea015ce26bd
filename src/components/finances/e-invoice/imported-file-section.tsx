import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { NewCompanyBanner } from "@/components/finances/e-invoice/new-company-banner"
import { PrepaymentField } from "@/components/finances/e-invoice/prepayment-field"
import { Banner } from "@/components/ui/banner"
import type { Project } from "@/domain/entities/project"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"

export interface ImportedFileSectionProps {
  project: Project
}

/** Says which file filled the form, and asks what the file leaves open. */
export function ImportedFileSection({ project }: ImportedFileSectionProps): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<InvoiceFormValues>()
  const [fileName, eInvoice] = useWatch({ control, name: ["importedFileName", "eInvoice"] })
  if (eInvoice === null) return <Banner message={t("eInvoice.noInvoiceData", { fileName })} />

  return (
    <View className="gap-4">
      <Banner message={t("eInvoice.filledIn", { fileName })} />
      <NewCompanyBanner projectId={project.id} eInvoice={eInvoice} />
      <PrepaymentField project={project} eInvoice={eInvoice} />
    </View>
  )
}
