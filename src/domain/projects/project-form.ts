import { z } from "zod"

import { formatPercentInput } from "@/domain/amount-input"
import { CURRENCIES, type Currency } from "@/domain/currency"
import { PROJECT_STATUSES, type ProjectInput, type ProjectStatus } from "@/domain/entities/project"
import {
  createRequiredNameField,
  createVatRateField,
  optionalDateField,
  optionalLongTextField,
  optionalNameField,
} from "@/domain/form-fields"

const GERMAN_STANDARD_VAT_BP = 1900

export type ProjectFormValues = {
  name: string
  client: string
  siteAddress: string
  startDate: string
  plannedEndDate: string
  status: ProjectStatus
  defaultVatRate: string
  currency: Currency
}

/** A new project takes the VAT rate of `latestProject`, because the rate rarely differs. */
export function buildNewProjectInput(
  currency: Currency,
  latestProject: ProjectInput | undefined,
): ProjectInput {
  return {
    name: "",
    client: null,
    siteAddress: null,
    startDate: null,
    plannedEndDate: null,
    status: "active",
    defaultVatBp: latestProject?.defaultVatBp ?? GERMAN_STANDARD_VAT_BP,
    currency,
  }
}

export function buildProjectFormValues(project: ProjectInput, locale: string): ProjectFormValues {
  return {
    name: project.name,
    client: project.client ?? "",
    siteAddress: project.siteAddress ?? "",
    startDate: project.startDate ?? "",
    plannedEndDate: project.plannedEndDate ?? "",
    status: project.status,
    defaultVatRate: formatPercentInput(project.defaultVatBp, locale),
    currency: project.currency,
  }
}

export function createProjectFormSchema(
  locale: string,
): z.ZodType<ProjectInput, ProjectFormValues> {
  return z
    .object({
      name: createRequiredNameField("projects.errors.nameRequired"),
      client: optionalNameField,
      siteAddress: optionalLongTextField,
      startDate: optionalDateField,
      plannedEndDate: optionalDateField,
      status: z.enum(PROJECT_STATUSES),
      defaultVatRate: createVatRateField(locale),
      currency: z.enum(CURRENCIES),
    })
    .refine(
      ({ startDate, plannedEndDate }) =>
        !startDate || !plannedEndDate || plannedEndDate >= startDate,
      // By default zod skips this refinement when another field is invalid.
      { path: ["plannedEndDate"], error: "projects.errors.endBeforeStart", when: () => true },
    )
    .transform(({ defaultVatRate, ...fields }) => ({ ...fields, defaultVatBp: defaultVatRate }))
}
