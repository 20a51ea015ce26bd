import { existsSync } from "node:fs"
import path from "node:path"

import { parseFileSync } from "@swc/core"

const ROOT_DIRECTORY = path.join(__dirname, "..")

function listStaticImports(filePath: string): string[] {
  const { body } = parseFileSync(filePath, { syntax: "typescript", tsx: filePath.endsWith(".tsx") })
  return body.flatMap((node) =>
    node.type === "ImportDeclaration" && !node.typeOnly ? node.source.value : [],
  )
}

function findSourcePath(specifier: string): string | undefined {
  if (!specifier.startsWith("@/")) return undefined
  const pathStem = path.join(ROOT_DIRECTORY, "src", specifier.slice(2))
  return [`${pathStem}.ts`, `${pathStem}.tsx`].find((candidate) => existsSync(candidate))
}

/** Returns every module that the release entry reaches without passing an `import()` call. */
function listStartupModules(): string[] {
  const specifiers = new Set(listStaticImports(path.join(ROOT_DIRECTORY, "index.ts")))
  // Iterating a Set also visits the values that are added meanwhile.
  for (const specifier of specifiers) {
    const sourcePath = findSourcePath(specifier)
    if (sourcePath === undefined) continue
    for (const importedSpecifier of listStaticImports(sourcePath)) specifiers.add(importedSpecifier)
  }
  return [...specifiers]
}

const startupModules = listStartupModules()

test("the startup modules include indirect imports and packages", () => {
  expect(startupModules).toEqual(
    expect.arrayContaining(["@/database/open-database", "drizzle-orm"]),
  )
})

test.each([
  ["PDF", /pdf-lib|pdfjs-dist|^@\/device\/pdfjs\/dom\/|^@\/formats\/(pdf|reports)\//],
  ["XML", /fast-xml-parser|@nodable\/entities|^@\/formats\/e-invoice\//],
  ["zip", /fflate|^@\/formats\/(zip|archive)\/(?!.*-error$)/],
  ["CSV", /papaparse|^@\/formats\/csv\//],
  ["EXIF", /exifreader/],
])("startup loads no %s code", (_formatName, modulePattern) => {
  expect(startupModules.filter((specifier) => modulePattern.test(specifier))).toEqual([])
})
