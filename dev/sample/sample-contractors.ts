import { saveCompany } from "@/database/repositories/company-repository"
import { saveContact } from "@/database/repositories/contact-repository"
import { saveTrade } from "@/database/repositories/trade-repository"

import type { LocalizedText, SampleContext } from "./sample-context"

interface ContractorDefinition {
  tradeName: LocalizedText
  budgetCents: number
  name: string
  address: string
  contacts: { name: string; role: LocalizedText; phone: string; email: string }[]
}

/** A saved company with its trade and its first contact. */
export interface Contractor {
  name: string
  address: string
  tradeId: string
  companyId: string
  contactId: string | null
}

const OWNER = { en: "Owner", de: "Geschäftsführung" }
const FOREMAN = { en: "Foreman", de: "Polier" }
const ACCOUNTS = { en: "Accounts", de: "Buchhaltung" }

// The names and places are invented, and the e-mail domains are reserved for examples.
const CONTRACTORS = {
  shell: {
    tradeName: { en: "Shell construction", de: "Rohbau" },
    budgetCents: 150_000_00,
    name: "Brandner Bau GmbH",
    address: "Ziegeleistraße 8, Lindenau",
    contacts: [
      {
        name: "Josef Brandner",
        role: FOREMAN,
        phone: "+49 171 3920001",
        email: "josef@brandner-bau.example",
      },
      {
        name: "Sabine Roth",
        role: ACCOUNTS,
        phone: "+49 171 3920002",
        email: "roth@brandner-bau.example",
      },
    ],
  },
  roof: {
    tradeName: { en: "Carpentry and roof", de: "Zimmerei und Dach" },
    budgetCents: 52_000_00,
    name: "Holzbau Auer",
    address: "Am Sägewerk 3, Oberried",
    contacts: [
      {
        name: "Lena Auer",
        role: OWNER,
        phone: "+49 171 3920003",
        email: "lena@holzbau-auer.example",
      },
    ],
  },
  windows: {
    tradeName: { en: "Windows", de: "Fenster" },
    budgetCents: 34_000_00,
    name: "Fenster Köhler KG",
    address: "Industriering 21, Lindenau",
    contacts: [
      {
        name: "Tobias Köhler",
        role: OWNER,
        phone: "+49 171 3920004",
        email: "info@fenster-koehler.example",
      },
    ],
  },
  electrical: {
    tradeName: { en: "Electrical", de: "Elektro" },
    budgetCents: 28_000_00,
    name: "Elektro Yılmaz",
    address: "Bahnhofstraße 40, Lindenau",
    contacts: [
      {
        name: "Deniz Yılmaz",
        role: OWNER,
        phone: "+49 171 3920005",
        email: "deniz@elektro-yilmaz.example",
      },
    ],
  },
  heating: {
    tradeName: { en: "Heating and plumbing", de: "Heizung und Sanitär" },
    budgetCents: 58_000_00,
    name: "Weiß Haustechnik GmbH",
    address: "Mühlweg 5, Oberried",
    contacts: [
      {
        name: "Markus Weiß",
        role: OWNER,
        phone: "+49 171 3920006",
        email: "weiss@haustechnik.example",
      },
    ],
  },
  plaster: {
    tradeName: { en: "Plaster and screed", de: "Putz und Estrich" },
    budgetCents: 36_000_00,
    name: "Marino Putz & Estrich",
    address: "Kalkofenweg 12, Lindenau",
    contacts: [
      {
        name: "Luca Marino",
        role: FOREMAN,
        phone: "+49 171 3920007",
        email: "luca@marino-putz.example",
      },
    ],
  },
} satisfies Record<string, ContractorDefinition>

export type ContractorKey = keyof typeof CONTRACTORS
export type Contractors = Record<ContractorKey, Contractor>

function addContractor(
  { database, language, projectId }: SampleContext,
  { tradeName, budgetCents, name, address, contacts }: ContractorDefinition,
): Promise<Contractor> {
  return database.runTransaction(async (transaction) => {
    const tradeId = await saveTrade(transaction, null, {
      projectId,
      name: tradeName[language],
      budgetCents,
    })
    const companyId = await saveCompany(transaction, null, {
      projectId,
      name,
      tradeId,
      address,
      note: null,
    })
    const contactIds: string[] = []
    for (const contact of contacts) {
      contactIds.push(
        await saveContact(transaction, null, {
          ...contact,
          companyId,
          role: contact.role[language],
        }),
      )
    }
    return { name, address, tradeId, companyId, contactId: contactIds[0] ?? null }
  })
}

export async function addSampleContractors(context: SampleContext): Promise<Contractors> {
  return {
    shell: await addContractor(context, CONTRACTORS.shell),
    roof: await addContractor(context, CONTRACTORS.roof),
    windows: await addContractor(context, CONTRACTORS.windows),
    electrical: await addContractor(context, CONTRACTORS.electrical),
    heating: await addContractor(context, CONTRACTORS.heating),
    plaster: await addContractor(context, CONTRACTORS.plaster),
  }
}
