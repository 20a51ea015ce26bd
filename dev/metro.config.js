const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")
const tsx = require("tsx/cjs/api")
const { withUniwindConfig } = require("uniwind/metro")

const { getCacheVersion } = require("../plugins/metro-cache-version")

const { handlePrintRequest } = tsx.require("./server/print-middleware.ts", __filename)

const config = getDefaultConfig(__dirname)
config.cacheVersion = getCacheVersion(path.join(__dirname, ".."))

// Expo watches the workspaces, and the repository root is not one of them.
config.watchFolders.push(path.join(__dirname, "../src"), path.join(__dirname, "../assets"))

// The web build of expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push("wasm")

// oxlint-disable-next-line typescript/no-deprecated -- Expo CLI accepts middleware only here.
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePrintRequest(request, response, () => metroMiddleware(request, response, next))

// Uniwind resolves both paths from the working directory, which is the repository root.
module.exports = withUniwindConfig(config, {
  cssEntryFile: "./src/global.css",
  dtsFile: "./src/uniwind-types.d.ts",
})
