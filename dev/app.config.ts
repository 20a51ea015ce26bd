import "tsx/cjs"

import type { ExpoConfig } from "expo/config"

import releaseConfig from "../app.config"

// Config plugins and permissions apply to native builds, which are made from the root config.
const config: ExpoConfig = {
  name: releaseConfig.name,
  slug: releaseConfig.slug,
  version: releaseConfig.version,
  userInterfaceStyle: releaseConfig.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
}

export default config
