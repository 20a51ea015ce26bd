import { execFileSync } from "node:child_process"
import path from "node:path"

import { version as pdfjsVersion } from "pdfjs-dist/package.json"

const REPOSITORY_ROOT = path.join(__dirname, "..")

/** Loads the config in Node, as Expo CLI does. Jest's module loader cannot evaluate it. */
function readCacheVersion(configPath: string): string {
  const expression = `require("./${configPath}").cacheVersion`
  return execFileSync(process.execPath, ["--print", expression], {
    cwd: REPOSITORY_ROOT,
    encoding: "utf8",
  })
}

describe.each(["metro.config.js", "dev/metro.config.js"])("the cache key of %s", (configPath) => {
  let cacheVersion: string

  beforeAll(() => {
    cacheVersion = readCacheVersion(configPath)
  })

  test("depends on the path of the checkout", () => {
    expect(cacheVersion).toContain(REPOSITORY_ROOT)
  })

  test("depends on the version of pdfjs-dist", () => {
    expect(cacheVersion).toContain(pdfjsVersion)
  })
})
