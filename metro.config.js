const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

const { getCacheVersion } = require("./plugins/metro-cache-version")

const config = getDefaultConfig(__dirname)
config.cacheVersion = getCacheVersion(__dirname)

module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/global.css",
  dtsFile: "./src/uniwind-types.d.ts",
})
