export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: string[]
  regionCode: string | null
  currencyCode: string | null
}

export interface Localization {
  getDeviceLocale(): DeviceLocale
}
