import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { ChoiceField } from "@/components/form/choice-field"
import type { EInvoice } from "@/domain/e-invoice/e-invoice"
import {
  getStatedAmounts,
  mapEInvoiceToInvoice,
  type PrepaymentTreatment,
} from "@/domain/e-invoice/map-e-invoice"
import type { Project } from "@/domain/entities/project"
import { pickPrepaymentValues } from "@/domain/finances/e-invoice-source"
import {
  buildInvoiceFormValues,
  type InvoiceFormValues,
} from "@/domain/finances/invoice-form-values"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

const TREATMENTS: PrepaymentTreatment[] = ["payment", "billed_earlier"]

export interface PrepaymentFieldProps {
  project: Project
  eInvoice: EInvoice
}

/** Asks what the file's prepayment was, and fills the form's amounts for the answer. */
export function PrepaymentField({ project, eInvoice }: PrepaymentFieldProps): ReactElement | null {
  const { t } = useTranslation()
  const { formatMoney, locale } = useFormatters()
  const today = useToday()
  const { control, getValues, setValues } = useFormContext<InvoiceFormValues>()
  const { prepaidCents } = getStatedAmounts(eInvoice)
  if (prepaidCents <= 0) return null

  function applyTreatment(): void {
    const prepaymentTreatment = getValues("prepaymentTreatment")
    if (prepaymentTreatment === "") return
    const options = { projectId: project.id, companies: [], today, prepaymentTreatment }
    const invoice = mapEInvoiceToInvoice(eInvoice, options)
    setValues(pickPrepaymentValues(buildInvoiceFormValues(invoice, locale), getValues()))
  }

  return (
    <ChoiceField
      control={control}
      name="prepaymentTreatment"
      label={t("eInvoice.prepaymentQuestion", {
        amount: formatMoney(prepaidCents, project.currency),
      })}
      options={TREATMENTS.map((value) => ({
        value,
        label: t(`eInvoice.prepaymentTreatments.${value}`),
      }))}
      onValueChange={applyTreatment}
    />
  )
}
