// Usage: tsx scripts/check-phone-bundles.ts <output directory of `expo export --source-maps`>
import { readdirSync, readFileSync, statSync } from "node:fs"
import path from "node:path"

import { z } from "zod"

const PLATFORMS = ["android", "ios"]

// Source paths start at the repository root.
const APP_SOURCE_PATH = "/src/app.tsx"
const TOOLING_SOURCE_PATTERN = /^\/(bench|dev|e2e|scripts|test)\/|^\/src\/.*\.test\./

const sourceMapSchema = z.object({ sources: z.array(z.string()) })

function getBundlePath(exportDirectory: string, platform: string): string {
  const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform)
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(".hbc"))
  if (fileName === undefined) throw new Error(`${bundleDirectory} contains no Hermes bundle`)
  return path.join(bundleDirectory, fileName)
}

function assertReleaseSources(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")))
  if (!sources.includes(APP_SOURCE_PATH)) {
    throw new Error(`The source map of ${bundlePath} does not list ${APP_SOURCE_PATH}`)
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source))
  if (toolingSources.length > 0) {
    throw new Error(`${bundlePath} contains dev or test code: ${toolingSources.join(", ")}`)
  }
}

const [exportDirectory = "dist"] = process.argv.slice(2)
for (const platform of PLATFORMS) {
  const bundlePath = getBundlePath(exportDirectory, platform)
  assertReleaseSources(bundlePath)
  const sizeMegabytes = statSync(bundlePath).size / 1_000_000
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of Hermes bytecode, no dev or test code`)
}
