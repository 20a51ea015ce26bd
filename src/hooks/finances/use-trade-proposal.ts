import { useFormContext } from "react-hook-form"

import { findLatestTradeId } from "@/database/repositories/invoice-lookup-repository"
import type { Company } from "@/domain/entities/company"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { useServiceContext } from "@/hooks/use-service-context"
import { ignoreFailure } from "@/services/ignore-failure"

/**
 * Returns a function that fills the invoice form's empty trade from the company's latest invoice, so
 * that a company without a trade of its own continues its billing series.
 */
export function useTradeProposal(): (company: Company | null) => void {
  const { database } = useServiceContext()
  const { getValues, setValue } = useFormContext<InvoiceFormValues>()

  async function fillEmptyTrade(companyId: string): Promise<void> {
    const tradeId = await database.runRead((executor) => findLatestTradeId(executor, companyId))
    if (tradeId !== null && getValues("tradeId") === "") setValue("tradeId", tradeId)
  }

  return (company) => {
    if (company !== null) void ignoreFailure(fillEmptyTrade(company.id))
  }
}
