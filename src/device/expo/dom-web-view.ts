import { requireOptionalNativeModule } from "expo"

/** Some Expo Go builds lack this native view and crash when it is rendered. */
export function isDomWebViewAvailable(): boolean {
  return requireOptionalNativeModule("ExpoDomWebViewModule") !== null
}
