import Truck from "lucide-react-native/icons/truck"
import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { saveCompany } from "@/database/repositories/company-repository"
import type { EInvoice } from "@/domain/e-invoice/e-invoice"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from "@/domain/limits"
import { useProjectMutation } from "@/hooks/use-service-mutation"

export interface NewCompanyBannerProps {
  projectId: string
  eInvoice: EInvoice
}

/** Offers the file's seller as a new company while the form has none. */
export function NewCompanyBanner({
  projectId,
  eInvoice,
}: NewCompanyBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const { control, getValues, setValue } = useFormContext<InvoiceFormValues>()
  const companyId = useWatch({ control, name: "companyId" })
  const creation = useProjectMutation(
    projectId,
    (transaction, name: string) =>
      saveCompany(transaction, null, {
        projectId,
        name,
        tradeId: getValues("tradeId") || null,
        address: eInvoice.sellerAddress?.slice(0, MAX_LONG_TEXT_LENGTH) ?? null,
        note: null,
      }),
    { onSuccess: (createdCompanyId) => setValue("companyId", createdCompanyId) },
  )
  if (companyId !== "" || eInvoice.sellerName === null) return null

  const name = eInvoice.sellerName.slice(0, MAX_NAME_LENGTH)
  return (
    <Banner
      tone="muted"
      icon={Truck}
      message={t("eInvoice.newCompany", { name })}
      action={{ label: t("eInvoice.addCompany"), onPress: () => creation.mutate(name) }}
    />
  )
}
