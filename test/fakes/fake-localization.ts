import type { DeviceLocale, Localization } from "@/device/localization"

export class FakeLocalization implements Localization {
  deviceLocale: DeviceLocale = { languageCodes: ["en"], regionCode: "US", currencyCode: "EUR" }

  getDeviceLocale(): DeviceLocale {
    return this.deviceLocale
  }
}
