import { findSellerCompany } from "@/domain/e-invoice/seller-company"

function findCompanyName(sellerName: string, companyNames: string[]) {
  const companies = companyNames.map((name) => ({
    id: name,
    projectId: "project",
    name,
    tradeId: null,
    address: null,
    note: null,
  }))
  return findSellerCompany(sellerName, companies)?.name ?? null
}

test.each([
  ["MÜLLER BAU GMBH", "Mueller Bau GmbH"],
  ["Müller-Bau GmbH & Co. KG", "Müller Bau"],
  ["Elektro Huber e.K.", "Elektro Huber"],
  ["Berger & Sohn UG (haftungsbeschränkt)", "Berger und Sohn"],
])("%s matches %s", (sellerName, companyName) => {
  expect(findCompanyName(sellerName, ["Dach Lang", companyName])).toBe(companyName)
})

test("part of a name is no match", () => {
  expect(findCompanyName("Müller Bau GmbH", ["Müller", "Müller Bau Nord"])).toBeNull()
})

test("the legal form decides between companies of one name", () => {
  expect(findCompanyName("Huber AG", ["Huber GmbH", "Huber AG"])).toBe("Huber AG")
})

test("an ambiguous name is no match", () => {
  expect(findCompanyName("Huber KG", ["Huber GmbH", "Huber AG"])).toBeNull()
})

test("names that consist of a legal form do not match each other", () => {
  expect(findCompanyName("SAS GmbH", ["BV AG"])).toBeNull()
})
