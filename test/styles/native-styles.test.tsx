import { execFileSync } from "node:child_process"
import { readdirSync, readFileSync } from "node:fs"
import { runInNewContext } from "node:vm"

import { render, screen } from "@testing-library/react-native"
import type { ComponentType } from "react"
import { StyleSheet, type PressableProps } from "react-native"

// The browser preview uses real CSS, so only Uniwind's native compiler shows what a phone gets.

const { Pressable } = jest.requireActual<{ Pressable: ComponentType<PressableProps> }>(
  "uniwind/components",
)
const { default: nativeStyleAttributes } = jest.requireActual<{ default: object }>(
  "react-native/Libraries/Components/View/ReactNativeStyleAttributes",
)

const compiledStylesheet = execFileSync(
  process.execPath,
  [require.resolve("./compile-stylesheet")],
  { encoding: "utf8" },
)

function loadCompiledStylesheet() {
  // Metro wraps a module in `__d(factory)`. This module requires only Uniwind.
  const requireUniwind = () => jest.requireActual("uniwind")
  runInNewContext(compiledStylesheet, {
    __d: (factory: (...parameters: unknown[]) => void) =>
      factory({}, requireUniwind, null, null, {}, {}, []),
  })
}

function isCompiledUtility(word: string) {
  return word.includes("-") && compiledStylesheet.includes(`"${word}": [`)
}

/** A string is a class list when it is a class attribute or contains a compiled utility. */
function extractClassNames(sourceText: string) {
  return [...sourceText.matchAll(/([cC]lassName=|twMerge\(|cva\()?"([^"\n]*)"/g)].flatMap(
    ([, prefix, text = ""]) => {
      const words = text.split(" ").filter((word) => word !== "")
      return prefix !== undefined || words.some(isCompiledUtility) ? words : []
    },
  )
}

function listSourceClassNames() {
  const classNames = readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((path) => /^(app|components|navigation|screens).*(?<!\.test)\.tsx?$/.test(path))
    .flatMap((path) => extractClassNames(readFileSync(`src/${path}`, "utf8")))
  return [...new Set(classNames)]
}

function isNativeDeclaration([property, value]: [string, unknown]) {
  // React Native ignores the border style of a single side, and draws solid borders by default.
  if (/^border\w+Style$/.test(property)) return value === "solid"
  // Uniwind reads `accentColor` for colour props, such as `placeholderTextColor`.
  const isNativeProperty = property in nativeStyleAttributes || property === "accentColor"
  const isWebValue = /^(grid|block|inline.*|fixed|sticky|undefined|NaN)$|(calc|var)\(/.test(
    String(value),
  )
  return isNativeProperty && !isWebValue
}

async function listUnsupportedClassNames(classNames: string[]) {
  await render(
    <>
      {classNames.map((className) => (
        <Pressable
          key={className}
          testID={className}
          className={className}
          testOnly_pressed
          disabled
        />
      ))}
    </>,
  )
  return classNames.filter((className) => {
    const { style } = screen.getByTestId(className, { includeHiddenElements: true }).props
    const declarations = Object.entries(StyleSheet.flatten(style))
    return declarations.length === 0 || !declarations.every(isNativeDeclaration)
  })
}

beforeAll(loadCompiledStylesheet)

test("every class in src resolves to a React Native style", async () => {
  expect(await listUnsupportedClassNames(listSourceClassNames())).toEqual([])
})

test("the scan finds the classes in src", () => {
  expect(listSourceClassNames()).toEqual(expect.arrayContaining(["flex-1", "bg-primary"]))
})

test("a class without a native style is reported", async () => {
  expect(await listUnsupportedClassNames(["flex-1", "bg-misspelled"])).toEqual(["bg-misspelled"])
})
