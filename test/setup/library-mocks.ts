jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))

// The library's mock recreates a shared value on every render, returns undefined from `clamp` and
// lacks `useReducedMotion`.
jest.mock("react-native-reanimated", () => {
  const libraryMock = jest.requireActual("react-native-reanimated/mock")
  const { useState } = jest.requireActual("react")
  const createSharedValue = libraryMock.useSharedValue
  return {
    ...libraryMock,
    useSharedValue: (initialValue: unknown) => useState(() => createSharedValue(initialValue))[0],
    clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
    useReducedMotion: () => false,
  }
})

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  __esModule: true,
  default: jest.requireActual("./static-bottom-sheet").StaticBottomSheet,
}))

// Metro compiles the stylesheet, so under Jest no class or variable has a value.
jest.mock("uniwind", () => ({
  ...jest.requireActual("uniwind"),
  useCSSVariable: () => "#000000",
}))

// Jest has no layout engine. These sizes make FlashList render about the first 30 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 3000 }
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  }
})

// Under Jest's placeholder React Native version the drawer reads this module, which logs a warning.
Object.defineProperty(jest.requireActual("react-native"), "InteractionManager", {
  value: undefined,
})
