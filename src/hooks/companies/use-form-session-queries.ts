import type { UseQueryResult } from "@tanstack/react-query"

import { findCompany } from "@/database/repositories/company-repository"
import { findContact } from "@/database/repositories/contact-repository"
import { findTrade } from "@/database/repositories/trade-repository"
import { buildCompanyFormValues, type CompanyFormValues } from "@/domain/companies/company-form"
import { buildContactFormValues, type ContactFormValues } from "@/domain/companies/contact-form"
import { buildTradeFormValues, type TradeFormValues } from "@/domain/companies/trade-form"
import { type FormSession, useFormSessionQuery } from "@/hooks/drafts/use-form-session-query"
import { useFormatters } from "@/hooks/use-formatters"

export function useCompanyFormSessionQuery(
  projectId: string,
  companyId: string | null,
): UseQueryResult<FormSession<CompanyFormValues>> {
  return useFormSessionQuery(
    { formName: "company", projectId, recordId: companyId },
    async (executor) =>
      buildCompanyFormValues(companyId === null ? null : await findCompany(executor, companyId)),
  )
}

/** The draft of a new contact belongs to its company. */
export function useContactFormSessionQuery(
  projectId: string,
  companyId: string,
  contactId: string | null,
): UseQueryResult<FormSession<ContactFormValues>> {
  return useFormSessionQuery(
    { formName: "contact", projectId, recordId: contactId ?? companyId },
    async (executor) =>
      buildContactFormValues(contactId === null ? null : await findContact(executor, contactId)),
  )
}

export function useTradeFormSessionQuery(
  projectId: string,
  tradeId: string | null,
): UseQueryResult<FormSession<TradeFormValues>> {
  const { locale } = useFormatters()
  return useFormSessionQuery(
    { formName: "trade", projectId, recordId: tradeId },
    async (executor) =>
      buildTradeFormValues(tradeId === null ? null : await findTrade(executor, tradeId), locale),
  )
}
