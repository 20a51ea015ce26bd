import { selectDefaultCurrency, selectDefaultLanguage } from "@/domain/locale"

test("the default language is the first supported one of the device", () => {
  expect(selectDefaultLanguage(["pl", "de", "en"])).toBe("de")
})

test("the default language is English when the device has no supported one", () => {
  expect(selectDefaultLanguage(["pl"])).toBe("en")
})

test("a device currency without two decimals is replaced by the euro", () => {
  expect(selectDefaultCurrency("JPY")).toBe("EUR")
})
