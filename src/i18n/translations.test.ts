import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import { createI18n } from "@/i18n/create-i18n"
import { GERMAN_TRANSLATIONS } from "@/i18n/de/translations"
import { ENGLISH_TRANSLATIONS } from "@/i18n/en/translations"

function listEntries(node: object, prefix = ""): [string, string][] {
  return Object.entries(node).flatMap(([name, value]): [string, string][] =>
    typeof value === "string" ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  )
}

/** Maps each key to its placeholders. A singular may spell out its count, so `count` is left out. */
function getPlaceholdersByKey(translations: object) {
  return Object.fromEntries(
    listEntries(translations).map(([key, text]) => [key, new Set(text.match(/{{(?!count\b)\w+/g))]),
  )
}

function listValidationKeys() {
  const domainDirectory = path.join(__dirname, "../domain")
  return readdirSync(domainDirectory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".ts"))
    .map((filePath) => readFileSync(path.join(domainDirectory, filePath), "utf8"))
    .flatMap((source) => source.match(/(?<=")\w+\.errors\.\w+(?=")/g) ?? [])
}

test("German has the keys and placeholders of English", () => {
  expect(getPlaceholdersByKey(GERMAN_TRANSLATIONS)).toEqual(
    getPlaceholdersByKey(ENGLISH_TRANSLATIONS),
  )
})

test("every validation message in the domain is a translation key", () => {
  const translations = new Map(listEntries(ENGLISH_TRANSLATIONS))

  expect(listValidationKeys().filter((key) => !translations.has(key))).toEqual([])
})

test("user text that looks like a placeholder stays text", () => {
  const { t } = createI18n("en")

  expect(t("search.noResultsTitle", { query: "$t(common.save) $& {{query}}" })).toBe(
    "Nothing found for “$t(common.save) $& {{query}}”",
  )
})

test("a count has the locale's group separator", () => {
  expect(createI18n("de").t("projects.overdueDefects", { count: 2428 })).toBe(
    "2.428 Mängel überfällig",
  )
})
