import type { ProjectRecords } from "@/domain/archive/project-records"

import { generateRows, type GeneratorContext, SURNAMES, TRADE_NAMES } from "./generator-context"

export function generateCompanies(
  context: GeneratorContext,
): Pick<ProjectRecords, "trades" | "companies" | "contacts"> {
  const { projectId, recordCount, createUuid, getInteger, pickItem } = context
  const trades = TRADE_NAMES.map((name) => ({
    id: createUuid(),
    projectId,
    name,
    budgetCents: recordCount * getInteger(500, 900) * 100,
  }))
  const companies = generateRows(recordCount, (rowIndex) => {
    const trade = pickItem(trades)
    return {
      id: createUuid(),
      projectId,
      name: `${pickItem(SURNAMES)} ${trade.name} ${rowIndex + 1}`,
      tradeId: trade.id,
      address: `Industriering ${getInteger(1, 200)}, Lindenau`,
      note: null,
    }
  })
  const contacts = companies.map((company, rowIndex) => ({
    id: createUuid(),
    companyId: company.id,
    name: `${pickItem(["Anna", "Deniz", "Jonas", "Luca", "Marta"])} ${pickItem(SURNAMES)}`,
    role: pickItem(["Owner", "Foreman", null]),
    phone: `+49 171 39200${getInteger(10, 99)}`,
    email: `office${rowIndex + 1}@example.com`,
  }))
  return { trades, companies, contacts }
}
