import type { ExpoConfig } from "expo/config"

const config: ExpoConfig = {
  name: "Baufolio",
  slug: "baufolio",
  version: "1.0.0",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.baufolio", supportsTablet: true },
  android: { package: "app.baufolio", allowBackup: false },
}

export default config
