import { z } from "zod"

import type { Company } from "@/domain/entities/company"
import {
  createRequiredNameField,
  optionalIdField,
  optionalLongTextField,
} from "@/domain/form-fields"

export const companyFormSchema = z.object({
  name: createRequiredNameField("companies.errors.nameRequired"),
  tradeId: optionalIdField,
  address: optionalLongTextField,
  note: optionalLongTextField,
})

export type CompanyFormValues = z.input<typeof companyFormSchema>

export function buildCompanyFormValues(company: Company | null): CompanyFormValues {
  return {
    name: company?.name ?? "",
    tradeId: company?.tradeId ?? "",
    address: company?.address ?? "",
    note: company?.note ?? "",
  }
}
