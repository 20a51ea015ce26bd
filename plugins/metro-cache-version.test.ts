import { execFileSync } from "node:child_process"
import { appendFileSync, cpSync, mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

const { getCacheVersion } = jest.requireActual("./metro-cache-version")

const REPOSITORY_ROOT = path.join(__dirname, "..")
const INPUT_PATHS = ["package-lock.json", "plugins/babel-inline-pdfjs-assets.js"]

let otherCheckoutRoot: string

beforeEach(() => {
  otherCheckoutRoot = mkdtempSync(path.join(tmpdir(), "baufolio-checkout-"))
  for (const inputPath of INPUT_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, inputPath), path.join(otherCheckoutRoot, inputPath))
  }
})

afterEach(() => {
  rmSync(otherCheckoutRoot, { recursive: true })
})

test("two checkouts of the same files have different cache versions", () => {
  expect(getCacheVersion(otherCheckoutRoot)).not.toBe(getCacheVersion(REPOSITORY_ROOT))
})

test.each(INPUT_PATHS)("a change to %s changes the cache version", (inputPath) => {
  const previousVersion = getCacheVersion(otherCheckoutRoot)

  appendFileSync(path.join(otherCheckoutRoot, inputPath), "\n")

  expect(getCacheVersion(otherCheckoutRoot)).not.toBe(previousVersion)
})

test.each(["metro.config.js", "dev/metro.config.js"])("%s sets the cache version", (configPath) => {
  const expression = `require("./${configPath}").cacheVersion`

  const output = execFileSync(process.execPath, ["--print", expression], { cwd: REPOSITORY_ROOT })

  expect(output.toString()).toContain(getCacheVersion(REPOSITORY_ROOT))
})
