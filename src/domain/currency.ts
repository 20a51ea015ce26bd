/** ISO 4217 codes of the selectable currencies. Each has exactly two decimals. */
export const CURRENCIES = [
  "EUR",
  "CHF",
  "GBP",
  "USD",
  "CAD",
  "AUD",
  "NZD",
  "DKK",
  "NOK",
  "SEK",
  "PLN",
  "CZK",
  "RON",
  "TRY",
  "ZAR",
  "INR",
  "SGD",
  "AED",
] as const

export type Currency = (typeof CURRENCIES)[number]
